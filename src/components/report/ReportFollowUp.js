import { getNextInspectionStep, listOpenPunchItems } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCanWorkOnTurn } from '../../store/slices/turnSelectors';
import { SPACING } from '../../theme';
import { Button, ButtonRow } from '../common';
import { useStartInspection } from '../inspections/useStartInspection';

/** What follows a report: the turn's remaining work, and the re-check of its failures. */
export function ReportFollowUp({ turnState, inspectionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { turn } = turnState;
  const canInspect = useSelector((state) => selectCanWorkOnTurn(state, turn));
  const { recheckInspection } = useStartInspection(turn, (draft) =>
    navigation.replace('Inspection', { turnId: turn.id, inspectionId: draft.id }),
  );
  const { step, inspection } = getNextInspectionStep(turnState, 'final');
  const hasOpenItems = listOpenPunchItems(turnState).length > 0;

  return (
    <ButtonRow style={styles.buttons}>
      <Button
        variant="tinted"
        icon={hasOpenItems ? 'checkbox-outline' : 'key-outline'}
        label={t(hasOpenItems ? 'report:openPunchList' : 'report:openTurn')}
        onPress={() =>
          navigation.navigate('TurnDetail', { turnId: turn.id, tab: 'punch' }, { pop: true })
        }
      />
      {canInspect && step === 'recheck' && inspection.id === inspectionId && (
        <Button
          variant="tinted"
          icon="refresh"
          label={t('inspections:steps.recheck')}
          onPress={() => recheckInspection(inspectionId)}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: SPACING.medium },
});
