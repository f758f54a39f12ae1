import { LIMITS } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../common';

/** The `name` field for the user's own name. */
export function NameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      icon="person-outline"
      label={t('auth:name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The `password` field for a password that the user is choosing. It is the last field of its form. */
export function NewPasswordField({ form, label }) {
  const { t } = useTranslation();
  return (
    <PasswordField
      submitsForm
      form={form}
      name="password"
      label={label}
      hint={t('auth:passwordHint', { limit: LIMITS.passwordMinLength })}
      autoComplete="new-password"
    />
  );
}
