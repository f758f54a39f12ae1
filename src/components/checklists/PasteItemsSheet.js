import { CHECKLIST_ITEM_FIELDS, DomainError, LIMITS } from '@keyturn/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { parseChecklistLines } from '../../services/properties/parseChecklistLines';
import { FormSheet, TextField } from '../common';
import { AreaField } from './AreaField';

const TEXT_BOX_MIN_HEIGHT = 140;

function parseItems(text, field, values) {
  const items = parseChecklistLines(text, values.area);
  // Text without any item fails the label's `required` rule.
  CHECKLIST_ITEM_FIELDS.label(items[0]?.label, field);
  const longItem = items.find(({ label }) => label.length > LIMITS.nameLength);
  if (longItem) {
    throw new DomainError('line_too_long', `A line exceeds ${LIMITS.nameLength} characters`, {
      field,
      limit: LIMITS.nameLength,
      excerpt: longItem.label.slice(0, 30),
    });
  }
  return items;
}

/**
 * Adds one item for each pasted line. The sheet closes once `onSubmit` resolves.
 * @param {{areas: string[], onSubmit: (items: object[]) => Promise<void>, onClose: () => void}} props
 */
export function PasteItemsSheet({ areas, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { lines: '', area: t('properties:paste.defaultArea') },
    parsers: { lines: parseItems },
    async onSubmit({ lines: items }) {
      await onSubmit(items);
      onClose();
    },
  });
  const lines = useWatch({ control: form.control, name: 'lines' });

  return (
    <FormSheet
      form={form}
      title={t('properties:paste.title')}
      submitLabel={t('properties:paste.submit', { count: parseChecklistLines(lines, '').length })}
      onClose={onClose}
    >
      <TextField
        multiline
        form={form}
        name="lines"
        minHeight={TEXT_BOX_MIN_HEIGHT}
        label={t('properties:paste.lines')}
        placeholder={t('properties:paste.placeholder')}
        hint={t('properties:paste.hint')}
      />
      <AreaField form={form} areas={areas} />
    </FormSheet>
  );
}
