import { schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSendCode } from '../../components/auth/useSendCode';
import { EmailField, FormScreen } from '../../components/common';
import { useAppForm } from '../../hooks/useAppForm';

/** Route params: `email` is the initial text, and `purpose` is `signIn` or `resetPassword`. */
export function RequestCodeScreen({ navigation, route }) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const form = useAppForm({
    defaultValues: { email: route.params.email },
    parsers: { email: schema.email },
    async onSubmit({ email }) {
      await sendCode(email);
      navigation.navigate('VerifyCode', { email, purpose });
    },
  });

  return (
    <FormScreen
      confirmsDiscard={false}
      form={form}
      title={t(`auth:purposes.${purpose}.title`)}
      message={t(`auth:purposes.${purpose}.message`)}
      submitLabel={t('auth:code.send')}
      submitIcon="mail-outline"
    >
      <EmailField
        submitsForm
        autoFocus={!route.params.email}
        form={form}
        name="email"
        label={t('auth:email')}
      />
    </FormScreen>
  );
}
