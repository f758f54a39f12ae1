import { generateToken, hashSecret } from '../auth/tokens.js';
import { getTranslator } from '../i18n/index.js';
import { MAIL_RETRY_OPTIONS } from '../mail/createMailer.js';
import { getInviteUrl, INVITE_LIFETIME_DAYS } from './inviteTokens.js';

/** The token is generated here, so that no job payload holds it. It replaces any earlier token. */
async function sendInvite({ config, database, mailer }, { inviteId, inviterId }) {
  const token = generateToken();
  const [invite] = await database('invites')
    .where({ id: inviteId, status: 'pending' })
    .update({ tokenHash: hashSecret(token, config) })
    .returning(['email', 'role']);
  if (!invite) return;

  const { inviterName, inviterLocale, workspaceName } = await database('members')
    .join('workspaces', 'workspaces.id', 'members.workspaceId')
    .leftJoin('users', 'users.id', 'members.userId')
    .where('members.id', inviterId)
    .first(
      'members.name as inviterName',
      'locale as inviterLocale',
      'workspaces.name as workspaceName',
    );
  const invitee = await database('users').where({ email: invite.email }).first('locale');
  const locale = invitee?.locale ?? inviterLocale ?? 'en';
  const t = getTranslator(locale);
  const url = getInviteUrl(token, config);
  await mailer.sendMail(invite.email, {
    locale,
    title: t('invite.subject', { workspaceName }),
    paragraphs: [
      t('invite.body', { inviterName, workspaceName, role: t(`roles.${invite.role}`) }),
      t('invite.about'),
    ],
    button: { label: t('invite.action'), url },
    link: { hint: t('invite.linkHint'), url },
    footer: t('invite.footer', { dayCount: INVITE_LIFETIME_DAYS }),
  });
}

export const sendInviteJob = {
  name: 'send-invite',
  retryOptions: MAIL_RETRY_OPTIONS,
  run: sendInvite,
};
