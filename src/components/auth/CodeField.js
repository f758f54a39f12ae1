import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { TextField } from '../common';
import { RequestButton } from './RequestButton';
import { useSendCode } from './useSendCode';

/** The `code` field of a `useAppForm` form. Other props go to `TextField`. */
export function CodeField({ email, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      icon="keypad-outline"
      label={t('auth:code.label')}
      hint={t('auth:code.hint', { email })}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}

export function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const showToast = useToast();

  async function resendCode() {
    await sendCode(email);
    onSent?.();
    showToast(t('auth:code.resent'));
  }

  return <RequestButton label={t('auth:code.resend')} onPress={resendCode} />;
}
