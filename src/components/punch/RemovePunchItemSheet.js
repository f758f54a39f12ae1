import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { ConfirmSheet } from '../common';

export function RemovePunchItemSheet({ item, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const action = { type: 'removePunchItem', args: { turnId: item.turnId, itemId: item.id } };
  return (
    <ConfirmSheet
      title={t('punch:remove.title')}
      message={t('punch:remove.message', { label: item.label })}
      confirmLabel={t('punch:remove.confirm')}
      onConfirm={() => sync.submitActions([action])}
      onClose={onClose}
    />
  );
}
