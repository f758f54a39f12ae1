import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';

/** Returns `stepPhase(turn, toPhase)`, which moves a turn to an adjacent phase and confirms it in a toast. */
export function useStepPhase() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();

  return async function stepPhase(turn, toPhase) {
    const args = { turnId: turn.id, fromPhase: turn.phase, toPhase };
    const isSaved = await runAction('setTurnPhase', args);
    if (isSaved) showToast(t('turns:phase.moved', { phase: t(`common:phases.${toPhase}`) }));
  };
}
