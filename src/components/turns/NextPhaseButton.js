import { useTranslation } from 'react-i18next';
import { useDoubleTapDetector } from '../../hooks/useDoubleTapDetector';
import { getAdjacentPhase } from '../../services/turns/phaseSteps';
import { Button } from '../common';
import { useStepPhase } from './useStepPhase';

/** Moves an active turn one phase forward. The last step, to `ready`, is left to `onMarkReady`. */
export function NextPhaseButton({ turn, onMarkReady }) {
  const { t } = useTranslation();
  const stepPhase = useStepPhase();
  const isSecondTap = useDoubleTapDetector();
  const nextPhase = getAdjacentPhase(turn, 1);
  const isLastStep = nextPhase === 'ready';

  function handlePress(event) {
    if (isSecondTap(turn.id, event)) return;
    if (isLastStep) onMarkReady();
    else stepPhase(turn, nextPhase);
  }

  return (
    <Button
      icon={isLastStep ? 'checkmark' : 'arrow-forward'}
      label={t(`turns:phase.moveTo.${nextPhase}`)}
      onPress={handlePress}
    />
  );
}
