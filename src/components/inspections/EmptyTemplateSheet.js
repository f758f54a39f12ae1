import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWritePermission } from '../../hooks/usePermission';
import { Button, Sheet } from '../common';

/** Explains that a property without an inspection template cannot be inspected. */
export function EmptyTemplateSheet({ propertyId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEditTemplate = useWritePermission('editProperty');

  function openTemplateEditor() {
    onClose();
    navigation.navigate('TemplateEditor', { propertyId, kind: 'inspection' });
  }

  return (
    <Sheet
      title={t('inspections:emptyTemplate.title')}
      message={t(
        canEditTemplate
          ? 'inspections:emptyTemplate.editorMessage'
          : 'inspections:emptyTemplate.techMessage',
      )}
      actions={
        canEditTemplate ? (
          <Button
            icon="add"
            label={t('inspections:emptyTemplate.action')}
            onPress={openTemplateEditor}
          />
        ) : (
          <Button label={t('common:done')} onPress={onClose} />
        )
      }
      onClose={onClose}
    />
  );
}
