import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerBox } from './PickerBox';

/** A field of a `useAppForm` form that selects one of `options` in an `OptionSheet`. */
export function SelectField({ form, name, label, hint, icon, placeholder, options, onChange }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon={icon}
        valueText={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder ?? t('common:choose')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={field.value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
