import { PROPERTY_FIELDS, schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { describeTimeZone, listTimeZones } from '../../services/properties/timeZones';
import { SelectField, TextField } from '../common';

function parseNumberText(text, field) {
  const requiredText = schema.name(text, field);
  return PROPERTY_FIELDS[field](Number(requiredText), field);
}

/** The form holds `unitCount` and `defaultTurnDays` as text. */
export const PROPERTY_FORM_PARSERS = {
  ...PROPERTY_FIELDS,
  unitCount: parseNumberText,
  defaultTurnDays: parseNumberText,
};

/** The fields that the New and Edit Property forms have in common. */
export function PropertyFields({ form }) {
  const { t } = useTranslation();
  const timeZoneOptions = listTimeZones(form.formState.defaultValues.timeZone).map((timeZone) => ({
    value: timeZone,
    label: describeTimeZone(t, timeZone),
  }));
  return (
    <>
      <TextField
        form={form}
        name="name"
        nextName="address"
        autoCapitalize="words"
        label={t('properties:fields.name')}
      />
      <TextField
        form={form}
        name="address"
        nextName="unitCount"
        autoCapitalize="words"
        autoComplete="street-address"
        label={t('properties:fields.address')}
        placeholder={t('properties:fields.addressPlaceholder')}
      />
      <TextField
        form={form}
        name="unitCount"
        nextName="defaultTurnDays"
        inputMode="numeric"
        label={t('properties:fields.unitCount')}
      />
      <TextField
        form={form}
        name="defaultTurnDays"
        inputMode="numeric"
        label={t('properties:fields.turnDays')}
        hint={t('properties:fields.turnDaysHint')}
      />
      <SelectField
        form={form}
        name="timeZone"
        icon="globe-outline"
        label={t('properties:fields.timeZone')}
        options={timeZoneOptions}
      />
    </>
  );
}
