import { schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { acceptInvite } from '../../services/api/authApi';
import { FormScreen, Text } from '../common';
import { NameField, NewPasswordField } from './AccountFields';
import { InviteCard } from './InviteCard';
import { createCredentialParsers, parseNewPassword, parsePassword } from './parsers';
import { CREDENTIAL_DEFAULTS, PasswordOrCodeFields } from './PasswordOrCodeFields';

/** Returns `joinWorkspace(fields)`, which accepts the invite and opens its workspace. */
function useJoinWorkspace(token, { isSignedIn }) {
  const { i18n } = useTranslation();
  const { sessionManager, sendPublicRequest } = useServices();
  const sendRequest = isSignedIn ? sessionManager.sendRequest : sendPublicRequest;
  return async (fields) =>
    sessionManager.startSession(
      await acceptInvite(sendRequest, { token, locale: i18n.language, ...fields }),
    );
}

function InviteForm({ form, invite, message, children }) {
  const { t } = useTranslation();
  return (
    <FormScreen
      form={form}
      title={t('auth:invite.title')}
      submitLabel={t('auth:invite.accept')}
      submitIcon="checkmark"
    >
      <InviteCard invite={invite} />
      <Text color="mutedText">{message}</Text>
      {children}
    </FormScreen>
  );
}

export function NewAccountInviteForm({ token, invite }) {
  const { t } = useTranslation();
  const joinWorkspace = useJoinWorkspace(token, { isSignedIn: false });
  const form = useAppForm({
    defaultValues: { name: '', password: '' },
    parsers: { name: schema.name, password: parseNewPassword },
    onSubmit: joinWorkspace,
  });
  return (
    <InviteForm form={form} invite={invite} message={t('auth:invite.newAccount')}>
      <NameField form={form} nextName="password" />
      <NewPasswordField form={form} label={t('auth:password')} />
    </InviteForm>
  );
}

export function SignedOutInviteForm({ token, invite }) {
  const { t } = useTranslation();
  const joinWorkspace = useJoinWorkspace(token, { isSignedIn: false });
  const form = useAppForm({
    defaultValues: { email: invite.email, ...CREDENTIAL_DEFAULTS },
    parsers: createCredentialParsers(parsePassword),
    onSubmit: ({ password, code }) => joinWorkspace({ password, code }),
  });
  return (
    <InviteForm form={form} invite={invite} message={t('auth:invite.existingAccount')}>
      <PasswordOrCodeFields form={form} />
    </InviteForm>
  );
}

export function SignedInInviteForm({ token, invite }) {
  const { t } = useTranslation();
  const joinWorkspace = useJoinWorkspace(token, { isSignedIn: true });
  const form = useAppForm({ defaultValues: {}, onSubmit: joinWorkspace });
  return <InviteForm form={form} invite={invite} message={t('auth:invite.signedIn')} />;
}
