import { assertDateOrder, reachesMoveIn, TURN_FIELDS } from '@keyturn/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { DateField, Notice, SelectField, TextField } from '../common';
import { useTechOptions } from './useTechOptions';

const READY_DAY_OFFSETS = [3, 5, 7, 10, 14];
const MOVE_IN_DAY_OFFSETS = [1, 3, 7];

export const TURN_FORM_PARSERS = {
  ...TURN_FIELDS,
  readyDate(value, field, values) {
    assertDateOrder(values);
    return TURN_FIELDS.readyDate(value, field);
  },
};

/** The dates, tech and access note of the New and Edit Turn forms. `children` follow the ready date. */
export function TurnFields({ form, propertyId, onMoveOutChange, onReadyDateChange, children }) {
  const { t } = useTranslation();
  const today = useToday(propertyId);
  const techOptions = useTechOptions(propertyId);
  const [moveOutDate, readyDate, moveInDate] = useWatch({
    control: form.control,
    name: ['moveOutDate', 'readyDate', 'moveInDate'],
  });

  function handleMoveOutChange() {
    form.clearErrors('readyDate');
    onMoveOutChange?.();
  }

  return (
    <>
      <DateField
        form={form}
        name="moveOutDate"
        label={t('turns:fields.moveOutDate')}
        baseDate={today}
        onChange={handleMoveOutChange}
      />
      <DateField
        form={form}
        name="readyDate"
        label={t('turns:fields.readyDate')}
        hint={t('turns:form.readyDateHint')}
        baseDate={moveOutDate}
        dayOffsets={READY_DAY_OFFSETS}
        onChange={onReadyDateChange}
      />
      {children}
      <DateField
        isOptional
        form={form}
        name="moveInDate"
        label={t('turns:fields.moveInDate')}
        hint={t('turns:form.moveInDateHint')}
        baseDate={readyDate}
        dayOffsets={MOVE_IN_DAY_OFFSETS}
      />
      {reachesMoveIn({ moveInDate }, readyDate) && (
        <Notice tone="warning" message={t('turns:form.moveInConflict')} />
      )}
      <SelectField
        form={form}
        name="techId"
        icon="person-outline"
        label={t('turns:fields.tech')}
        hint={propertyId && techOptions.length === 1 ? t('turns:tech.noTechs') : undefined}
        options={techOptions}
      />
      <TextField
        multiline
        form={form}
        name="accessNote"
        label={t('turns:fields.accessNote')}
        placeholder={t('turns:form.accessNotePlaceholder')}
        hint={t('turns:form.accessNoteHint')}
      />
    </>
  );
}
