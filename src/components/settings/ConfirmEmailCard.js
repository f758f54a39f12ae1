import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { verifyEmail } from '../../services/api/accountApi';
import { CodeField, ResendCodeButton } from '../auth/CodeField';
import { parseCode } from '../auth/parsers';
import { RequestButton } from '../auth/RequestButton';
import { useSendCode } from '../auth/useSendCode';
import { Card, FormSheet, Text } from '../common';

function ConfirmEmailSheet({ email, onConfirmed, onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: { code: '' },
    parsers: { code: parseCode },
    async onSubmit(values) {
      await verifyEmail(sessionManager.sendRequest, values);
      await onConfirmed();
      showToast(t('settings:confirmEmail.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('auth:code.title')}
      submitLabel={t('settings:confirmEmail.submit')}
      onClose={onClose}
    >
      <CodeField submitsForm form={form} email={email} />
      <ResendCodeButton email={email} />
    </FormSheet>
  );
}

export function ConfirmEmailCard({ email, onConfirmed }) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function startConfirmation() {
    await sendCode(email);
    setIsCodeSent(true);
  }

  return (
    <Card stripeTone="warning">
      <Text role="heading" variant="bodyStrong">
        {t('settings:confirmEmail.title')}
      </Text>
      <Text variant="secondary" color="mutedText">
        {t('settings:confirmEmail.message')}
      </Text>
      <RequestButton icon="mail-outline" label={t('auth:emailCode')} onPress={startConfirmation} />
      {isCodeSent && (
        <ConfirmEmailSheet
          email={email}
          onConfirmed={onConfirmed}
          onClose={() => setIsCodeSent(false)}
        />
      )}
    </Card>
  );
}
