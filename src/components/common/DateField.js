import { addDays } from '@keyturn/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { Chip, ChipRow } from './Chip';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

const DEFAULT_DAY_OFFSETS = [0, 3, 7];

/**
 * A `YYYY-MM-DD` field of a `useAppForm` form, with quick choices beside the system picker.
 * @param {object} props
 * @param {string} props.baseDate The date that quick choices count from: usually today at the property.
 * @param {number[]} [props.dayOffsets] The quick choices. Offset 0 reads "Today".
 * @param {boolean} [props.isOptional] Adds a choice that sets the value to `null`.
 * @param {(date: string|null) => void} [props.onChange]
 */
export function DateField({
  form,
  name,
  label,
  hint,
  baseDate,
  dayOffsets = DEFAULT_DAY_OFFSETS,
  isOptional = false,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  const quickChoices = dayOffsets.map((count) => ({
    label: count === 0 ? t('common:today') : t('common:plusDays', { count }),
    date: addDays(baseDate, count),
  }));
  if (isOptional) quickChoices.unshift({ label: t('common:noDate'), date: null });

  function selectDate(date) {
    setIsOpen(false);
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View>
        <PickerBox
          label={label}
          icon="calendar-outline"
          valueText={field.value ? formatWeekdayDate(field.value) : undefined}
          placeholder={t('common:chooseDate')}
          hasError={fieldState.invalid}
          onPress={() => setIsOpen(true)}
        />
        <ChipRow>
          {quickChoices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              accessibilityLabel={`${label}: ${choice.label}`}
              isSelected={choice.date === field.value}
              onPress={() => selectDate(choice.date)}
            />
          ))}
        </ChipRow>
      </View>
      {isOpen && (
        <DatePicker
          title={label}
          value={field.value ?? baseDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
