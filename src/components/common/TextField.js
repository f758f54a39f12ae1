import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

const MULTILINE_MIN_HEIGHT = 96;

/**
 * A text field of a `useAppForm` form. Other props go to `TextBox`.
 * @param {object} props
 * @param {object} props.form
 * @param {string} props.name
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] Keeps `label` as the accessible name only.
 * @param {string} [props.nextName] The field that Return moves to.
 * @param {boolean} [props.submitsForm] Return submits the form.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  isLabelHidden = false,
  nextName,
  submitsForm = false,
  ...boxProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: 'done', onSubmitEditing: submitsForm ? form.submit : undefined };
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <TextBox
        ref={ref}
        label={label}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(boxProps.multiline ? { minHeight: MULTILINE_MIN_HEIGHT } : returnKeyProps)}
        {...boxProps}
      />
    </Field>
  );
}

export function EmailField(props) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Pass `autoComplete="new-password"` for a password that the user is choosing. */
export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'common:hidePassword' : 'common:showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      icon="lock-closed-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={toggle}
      {...props}
    />
  );
}
