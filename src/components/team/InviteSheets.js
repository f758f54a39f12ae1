import { useTranslation } from 'react-i18next';
import { useWritePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { ConfirmSheet, MenuSheet } from '../common';

export function InviteMenuSheet({ invite, onRevoke, onClose }) {
  const { t } = useTranslation();
  const { teamService } = useServices();
  const showToast = useToast();
  const canResend = useWritePermission('manageTeam');

  async function resendInvite() {
    try {
      await teamService.resendInvite(invite.id);
      showToast(t('team:invite.sent', { email: invite.email }));
    } catch (error) {
      showToast(translateError(t, error));
    }
  }

  const items = [
    canResend && {
      icon: 'paper-plane-outline',
      label: t('team:invites.resend'),
      description: t('team:invites.resendHint'),
      onPress: resendInvite,
    },
    {
      icon: 'close-circle-outline',
      label: t('team:revoke.label'),
      isDestructive: true,
      onPress: onRevoke,
    },
  ];
  return (
    <MenuSheet
      overline={t(`common:roles.${invite.role}`)}
      title={invite.email}
      items={items}
      onClose={onClose}
    />
  );
}

export function RevokeInviteSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const { teamService } = useServices();
  return (
    <ConfirmSheet
      title={t('team:revoke.title')}
      message={t('team:revoke.message', { email: invite.email })}
      confirmLabel={t('team:revoke.label')}
      onConfirm={() => teamService.revokeInvite(invite.id)}
      onClose={onClose}
    />
  );
}
