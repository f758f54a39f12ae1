import { useTranslation } from 'react-i18next';
import { getAdjacentPhase } from '../../services/turns/phaseSteps';
import { Button } from '../common';
import { useStepPhase } from './useStepPhase';

/** Moves an active turn one phase forward. The last step, to `ready`, is left to `onMarkReady`. */
export function NextPhaseButton({ turn, onMarkReady }) {
  const { t } = useTranslation();
  const stepPhase = useStepPhase();
  const nextPhase = getAdjacentPhase(turn, 1);
  const isLastStep = nextPhase === 'ready';
  return (
    <Button
      icon={isLastStep ? 'checkmark' : 'arrow-forward'}
      label={t(`turns:phase.moveTo.${nextPhase}`)}
      onPress={isLastStep ? onMarkReady : () => stepPhase(turn, nextPhase)}
    />
  );
}
