import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/AccountFields';
import { CodeField, ResendCodeButton } from '../../components/auth/CodeField';
import { parseCode, parseNewPassword } from '../../components/auth/parsers';
import { FormScreen } from '../../components/common';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { verifyCode } from '../../services/api/authApi';

/** The code was right and is still valid, but the address has no workspace to sign in to. */
const SIGN_UP_ERROR_CODES = ['account_not_found', 'no_workspace'];

const FIELDS_BY_PURPOSE = {
  signIn: { defaultValues: { code: '' }, parsers: { code: parseCode } },
  resetPassword: {
    defaultValues: { code: '', password: '' },
    parsers: { code: parseCode, password: parseNewPassword },
  },
};

export function VerifyCodeScreen({ navigation, route }) {
  const { email, purpose } = route.params;
  const resetsPassword = purpose === 'resetPassword';
  const { t } = useTranslation();
  const { sessionManager, sendPublicRequest } = useServices();
  const form = useAppForm({
    ...FIELDS_BY_PURPOSE[purpose],
    async onSubmit(values) {
      try {
        await sessionManager.resumeSession(
          await verifyCode(sendPublicRequest, { email, ...values }),
        );
      } catch (error) {
        if (!SIGN_UP_ERROR_CODES.includes(error.code)) throw error;
        navigation.replace('SignUp', { email, code: values.code });
      }
    },
  });

  return (
    <FormScreen
      confirmsDiscard={false}
      form={form}
      title={t('auth:code.title')}
      submitLabel={t(`auth:purposes.${purpose}.submit`)}
    >
      <CodeField
        autoFocus
        submitsForm
        form={form}
        email={email}
        nextName={resetsPassword ? 'password' : undefined}
      />
      {resetsPassword && <NewPasswordField form={form} label={t('auth:newPassword')} />}
      <ResendCodeButton email={email} />
    </FormScreen>
  );
}
