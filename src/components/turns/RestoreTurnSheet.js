import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { listUnitsWithActiveTurn } from '../../services/turns/unitLabels';
import { selectActiveTurnStates } from '../../store/slices/turnSelectors';
import { ConfirmSheet, Notice } from '../common';

export function RestoreTurnSheet({ turn, onClose }) {
  const { id: turnId, propertyId, unit } = turn;
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();
  const otherTurnStates = useSelector(selectActiveTurnStates).filter(
    (turnState) => turnState.turn.id !== turnId,
  );
  const hasOtherTurn = listUnitsWithActiveTurn(otherTurnStates, propertyId, [unit]).length > 0;

  async function restoreTurn() {
    await sync.submitActions([{ type: 'restoreTurn', args: { turnId } }]);
    showToast(t('turns:restore.done', { unit }));
  }

  return (
    <ConfirmSheet
      isDestructive={false}
      title={t('turns:restore.title', { unit })}
      message={t('turns:restore.message')}
      confirmLabel={t('turns:menu.restore')}
      onConfirm={restoreTurn}
      onClose={onClose}
    >
      {hasOtherTurn && <Notice tone="warning" message={t('turns:restore.duplicate')} />}
    </ConfirmSheet>
  );
}
