import { assertLaterThanReadyDate, EXTENSION_FIELDS } from '@keyturn/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormat } from '../../hooks/useFormat';
import { useSync } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { createId } from '../../services/createId';
import { DateField, FormSheet, TextField } from '../common';
import { MoveInWarning } from './MoveInWarning';

const DAY_OFFSETS = [1, 3, 7];

export function RequestExtensionSheet({ turn, onClose }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const sync = useSync();
  const today = useToday(turn.propertyId);

  function parseProposedDate(value, field) {
    const proposedDate = EXTENSION_FIELDS.proposedDate(value, field);
    assertLaterThanReadyDate(turn, proposedDate);
    return proposedDate;
  }

  const form = useAppForm({
    defaultValues: { proposedDate: null, reason: '' },
    parsers: { ...EXTENSION_FIELDS, proposedDate: parseProposedDate },
    async onSubmit(values) {
      const args = { id: createId(), turnId: turn.id, ...values };
      await sync.submitActions([{ type: 'requestExtension', args }]);
      onClose();
    },
  });
  const proposedDate = useWatch({ control: form.control, name: 'proposedDate' });

  return (
    <FormSheet
      form={form}
      title={t('extensions:request.title')}
      message={t('extensions:dueDate', { date: formatWeekdayDate(turn.readyDate) })}
      submitLabel={t('extensions:request.submit')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="proposedDate"
        label={t('extensions:request.date')}
        baseDate={turn.readyDate > today ? turn.readyDate : today}
        dayOffsets={DAY_OFFSETS}
      />
      <MoveInWarning turn={turn} proposedDate={proposedDate} />
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('extensions:request.reason')}
        placeholder={t('extensions:request.reasonPlaceholder')}
      />
    </FormSheet>
  );
}
