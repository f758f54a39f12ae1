import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { InviteCard } from '../../components/auth/InviteCard';
import {
  NewAccountInviteForm,
  SignedInInviteForm,
  SignedOutInviteForm,
} from '../../components/auth/InviteForms';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
} from '../../components/common';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { useRemoteData } from '../../hooks/useRemoteData';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { previewInvite } from '../../services/api/authApi';
import { inviteTokenChanged, selectIsSignedIn } from '../../store/slices/sessionSlice';
import { selectMember } from '../../store/slices/workspaceSelectors';

/** The errors of a link that can never be accepted. */
const ICONS_BY_INVALID_LINK_CODE = {
  invite_expired: 'time',
  invite_used: 'checkmark-done',
  invite_revoked: 'close-circle',
  invite_not_found: 'unlink',
};

function InviteFrame({ actions, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      surface="card"
      header={<ScreenHeader title={t('auth:invite.title')} />}
      actions={actions}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function InviteError({ error, isLoading, onRetry, onBack }) {
  const { t } = useTranslation();
  const invalidLinkIcon = ICONS_BY_INVALID_LINK_CODE[error.code];
  const actions = invalidLinkIcon ? (
    <Button label={t('common:goBack')} onPress={onBack} />
  ) : (
    <Button label={t('common:tryAgain')} isLoading={isLoading} onPress={onRetry} />
  );
  return (
    <InviteFrame actions={actions}>
      <EmptyState
        tone="warning"
        icon={invalidLinkIcon ?? 'cloud-offline'}
        title={t(`auth:invite.errorTitles.${invalidLinkIcon ? error.code : 'other'}`)}
        message={translateError(t, error)}
      />
    </InviteFrame>
  );
}

/** The invite reopens after the sign-out. */
function OtherUserInvite({ token, invite, signedInEmail }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <InviteFrame
      actions={
        <Button
          icon="log-out-outline"
          label={t('auth:invite.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      }
    >
      <InviteCard invite={invite} />
      <Notice tone="warning" message={t('auth:invite.otherUser', { email: signedInEmail })} />
      {isSigningOut && (
        <SignOutSheet
          onSignedOut={() => dispatch(inviteTokenChanged(token))}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </InviteFrame>
  );
}

export function AcceptInviteScreen({ navigation, route }) {
  const { token } = route.params;
  const { sendPublicRequest } = useServices();
  const signedInEmail = useSelector((state) =>
    selectIsSignedIn(state) ? selectMember(state).email : null,
  );
  const {
    data: invite,
    error,
    isLoading,
    reloadData,
  } = useRemoteData(
    useCallback(() => previewInvite(sendPublicRequest, { token }), [sendPublicRequest, token]),
  );

  if (error) {
    return (
      <InviteError
        error={error}
        isLoading={isLoading}
        onRetry={reloadData}
        onBack={() => navigation.goBack()}
      />
    );
  }
  if (!invite) {
    return (
      <InviteFrame>
        <Skeleton />
      </InviteFrame>
    );
  }
  if (signedInEmail === invite.email) return <SignedInInviteForm token={token} invite={invite} />;
  if (signedInEmail)
    return <OtherUserInvite token={token} invite={invite} signedInEmail={signedInEmail} />;
  if (invite.hasAccount) return <SignedOutInviteForm token={token} invite={invite} />;
  return <NewAccountInviteForm token={token} invite={invite} />;
}
