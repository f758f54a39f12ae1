import { IMPORT_FIELDS, schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, SelectField } from '../common';

const HINTED_FIELDS = ['noticeDate', 'building'];

export function ColumnMappingSheet({ columns, mapping, onApply, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: mapping,
    parsers: { unit: schema.integer(0, columns.length - 1) },
    onSubmit(values) {
      onClose();
      onApply(values);
    },
  });
  const columnOptions = columns.map((name, index) => ({
    value: index,
    label: name || t('imports:columns.numbered', { number: index + 1 }),
  }));
  const optionalOptions = [{ value: null, label: t('imports:columns.none') }, ...columnOptions];

  return (
    <FormSheet
      form={form}
      title={t('imports:columns.title')}
      message={t('imports:columns.message')}
      submitLabel={t('imports:columns.apply')}
      onClose={onClose}
    >
      {IMPORT_FIELDS.map((field) => (
        <SelectField
          key={field}
          form={form}
          name={field}
          label={t(`imports:fields.${field}`)}
          hint={HINTED_FIELDS.includes(field) ? t(`imports:columns.hints.${field}`) : undefined}
          options={field === 'unit' ? columnOptions : optionalOptions}
        />
      ))}
    </FormSheet>
  );
}
