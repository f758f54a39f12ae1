import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button, ConfirmSheet, Sheet } from '../common';

/** Confirms the deletion of a property, or says how many active turns block it. */
export function DeletePropertySheet({ property, activeTurnCount, onClose }) {
  const { id: propertyId, name } = property;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useToast();

  async function deleteProperty() {
    await sync.submitActions([{ type: 'deleteProperty', args: { propertyId } }]);
    showToast(t('properties:delete.done', { name }));
    navigation.goBack();
  }

  if (activeTurnCount > 0) {
    return (
      <Sheet
        title={t('properties:delete.blockedTitle', { name })}
        message={t('properties:delete.blockedMessage', { count: activeTurnCount })}
        actions={<Button label={t('properties:delete.dismiss')} onPress={onClose} />}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('properties:delete.title', { name })}
      message={t('properties:delete.message')}
      confirmLabel={t('properties:delete.action')}
      onConfirm={deleteProperty}
      onClose={onClose}
    />
  );
}
