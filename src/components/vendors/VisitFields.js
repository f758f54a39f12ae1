import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { DateField, TextField } from '../common';
import { ScheduleWarning } from './ScheduleWarning';

const DAY_OFFSETS = [0, 1, 3, 7];

/** The `scheduledDate` and `note` fields of an assignment's form. */
export function VisitFields({ form, turn }) {
  const { t } = useTranslation();
  const today = useToday(turn.propertyId);
  const scheduledDate = useWatch({ control: form.control, name: 'scheduledDate' });
  return (
    <>
      <DateField
        isOptional
        form={form}
        name="scheduledDate"
        label={t('vendors:fields.scheduledDate')}
        baseDate={today}
        dayOffsets={DAY_OFFSETS}
      />
      <ScheduleWarning turn={turn} scheduledDate={scheduledDate} />
      <TextField
        multiline
        form={form}
        name="note"
        label={t('vendors:fields.note')}
        placeholder={t('vendors:fields.notePlaceholder')}
      />
    </>
  );
}
