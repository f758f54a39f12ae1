import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, PasswordField } from '../common';
import { CodeField, ResendCodeButton } from './CodeField';
import { RequestButton } from './RequestButton';
import { useSendCode } from './useSendCode';

export const CREDENTIAL_DEFAULTS = { password: '', code: '', usesCode: false };

/**
 * A password field that the user can exchange for a one-time code. The form needs an `email` value,
 * `CREDENTIAL_DEFAULTS` and `createCredentialParsers`. Other props go to the password field.
 */
export function PasswordOrCodeFields({ form, ...passwordProps }) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const [typedEmail, usesCode] = useWatch({ control: form.control, name: ['email', 'usesCode'] });
  const email = typedEmail.trim();
  // The `email` field stays editable after the code is sent.
  const [recipientEmail, setRecipientEmail] = useState(email);

  async function switchToCode() {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await sendCode(email);
    setRecipientEmail(email);
    form.setValue('usesCode', true);
  }

  if (usesCode) {
    return (
      <>
        <CodeField autoFocus submitsForm form={form} email={recipientEmail} />
        <ResendCodeButton email={email} onSent={() => setRecipientEmail(email)} />
        <Button
          isCompact
          variant="link"
          label={t('auth:code.usePassword')}
          onPress={() => form.setValue('usesCode', false)}
        />
      </>
    );
  }
  return (
    <>
      <PasswordField
        submitsForm
        form={form}
        name="password"
        label={t('auth:password')}
        {...passwordProps}
      />
      <RequestButton label={t('auth:code.useCode')} onPress={switchToCode} />
    </>
  );
}
