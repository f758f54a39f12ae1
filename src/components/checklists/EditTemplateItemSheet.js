import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../common';
import { ChecklistItemSheet } from './ChecklistItemSheet';

/** @param {{item: object, areas: string[], onSave: (item: object, values: object) => Promise<void>, onDelete: (item: object) => Promise<void>}} props */
export function EditTemplateItemSheet({ item, areas, onSave, onDelete, onClose }) {
  const { area, label, photoRequired } = item;
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteItem() {
    await onDelete(item);
    onClose();
  }

  return (
    <>
      <ChecklistItemSheet
        title={t('properties:editor.editTitle')}
        submitLabel={t('common:save')}
        areas={areas}
        defaultValues={{ area, label, photoRequired }}
        onSubmit={(values) => onSave(item, values)}
        onClose={onClose}
      >
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('properties:editor.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ChecklistItemSheet>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('properties:editor.deleteTitle', { label })}
          message={t(`properties:templates.${item.kind}.scope`)}
          confirmLabel={t('properties:editor.confirmDelete')}
          onConfirm={deleteItem}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
