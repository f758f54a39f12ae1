import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../common';

export function CancelTurnSheet({ turn, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useToast();

  async function cancelTurn() {
    await sync.submitActions([{ type: 'cancelTurn', args: { turnId: turn.id } }]);
    showToast(t('turns:cancel.done', { unit: turn.unit }));
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title={t('turns:cancel.title', { unit: turn.unit })}
      message={t('turns:cancel.message')}
      confirmLabel={t('turns:menu.cancel')}
      cancelLabel={t('turns:cancel.keep')}
      onConfirm={cancelTurn}
      onClose={onClose}
    />
  );
}
