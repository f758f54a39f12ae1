import { getNextInspectionStep } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../common';
import { useOpenInspection } from './useOpenInspection';
import { useStartInspection } from './useStartInspection';

const ICONS_BY_STEP = {
  start: 'clipboard-outline',
  continue: 'clipboard-outline',
  recheck: 'refresh',
  review: 'document-text-outline',
};

/**
 * Starts, continues or re-checks the turn's final inspection, and opens its report once it has
 * passed. The caller checks the permission.
 */
export function StartInspectionButton({ turnState, variant }) {
  const { t } = useTranslation();
  const openInspection = useOpenInspection();
  const { startInspection, recheckInspection, emptyTemplateSheet } = useStartInspection(
    turnState.turn,
    openInspection,
  );
  const { step, inspection } = getNextInspectionStep(turnState, 'final');

  function runStep() {
    if (step === 'start') startInspection('final');
    else if (step === 'recheck') recheckInspection(inspection.id);
    else openInspection(inspection);
  }

  return (
    <>
      <Button
        variant={variant}
        icon={ICONS_BY_STEP[step]}
        label={t(`inspections:steps.${step}`)}
        style={styles.button}
        onPress={runStep}
      />
      {emptyTemplateSheet}
    </>
  );
}

const styles = StyleSheet.create({
  // With the default padding, the longest step label wraps beside the add button at 320 pt.
  button: { paddingHorizontal: SPACING.small },
});
