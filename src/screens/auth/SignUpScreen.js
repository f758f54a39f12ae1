import { LIMITS, schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { NameField } from '../../components/auth/AccountFields';
import { createCredentialParsers, parseNewPassword } from '../../components/auth/parsers';
import {
  CREDENTIAL_DEFAULTS,
  PasswordOrCodeFields,
} from '../../components/auth/PasswordOrCodeFields';
import { EmailField, FormScreen, Notice, TextField } from '../../components/common';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { signUp } from '../../services/api/authApi';

const PARSERS = {
  name: schema.name,
  workspaceName: schema.name,
  email: schema.email,
  ...createCredentialParsers(parseNewPassword),
};

/** The route has the params `email` and `code` after a sign-in by code found no workspace. */
export function SignUpScreen({ route }) {
  const { email = '', code = '' } = route.params ?? {};
  const { t, i18n } = useTranslation();
  const { sessionManager, sendPublicRequest } = useServices();
  const form = useAppForm({
    defaultValues: {
      name: '',
      workspaceName: '',
      email,
      ...CREDENTIAL_DEFAULTS,
      code,
      usesCode: code !== '',
    },
    parsers: PARSERS,
    onSubmit: async ({ usesCode, ...fields }) =>
      sessionManager.startSession(
        await signUp(sendPublicRequest, { ...fields, locale: i18n.language }),
      ),
  });

  return (
    <FormScreen
      form={form}
      title={t('auth:signUp.title')}
      subtitle={t('auth:signUp.subtitle')}
      submitLabel={t('auth:signUp.submit')}
    >
      {code !== '' && <Notice tone="info" message={t('auth:signUp.noWorkspace')} />}
      <NameField form={form} nextName="workspaceName" />
      <TextField
        form={form}
        name="workspaceName"
        icon="business-outline"
        label={t('auth:signUp.workspaceName')}
        hint={t('auth:signUp.workspaceHint')}
        autoCapitalize="words"
        autoComplete="organization"
        nextName="email"
      />
      <EmailField form={form} name="email" label={t('auth:email')} nextName="password" />
      <PasswordOrCodeFields
        form={form}
        autoComplete="new-password"
        hint={t('auth:passwordHint', { limit: LIMITS.passwordMinLength })}
      />
    </FormScreen>
  );
}
