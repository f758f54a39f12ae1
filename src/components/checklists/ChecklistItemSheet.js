import { CHECKLIST_ITEM_FIELDS } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, SwitchField, TextField } from '../common';
import { AreaField } from './AreaField';

const { area, label, photoRequired } = CHECKLIST_ITEM_FIELDS;

/**
 * Adds or edits an item of a template or punch list. The sheet closes once `onSubmit` resolves, and
 * shows an error that it throws.
 * @param {object} props
 * @param {string[]} props.areas The areas to offer as quick choices.
 * @param {{area: string, label: string, photoRequired: boolean}} props.defaultValues
 * @param {(values: {area: string, label: string, photoRequired: boolean}) => unknown} props.onSubmit
 * @param {React.ReactNode} [props.children] Rendered below the fields.
 */
export function ChecklistItemSheet({
  title,
  submitLabel,
  areas,
  defaultValues,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues,
    parsers: { area, label, photoRequired },
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        form={form}
        name="label"
        nextName="area"
        label={t('properties:item.label')}
        placeholder={t('properties:item.labelPlaceholder')}
      />
      <AreaField form={form} areas={areas} />
      <SwitchField
        form={form}
        name="photoRequired"
        icon="camera-outline"
        label={t('properties:item.photoRequired')}
      />
      {children}
    </FormSheet>
  );
}
