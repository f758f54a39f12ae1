import { LOCALES } from '@keyturn/domain';
import { ApiError, getHttpStatus } from '../http/ApiError.js';
import { getTranslator } from '../i18n/index.js';
import { renderHtml } from '../mail/renderContent.js';
import { getInviteUrl, getUsableInvite } from './inviteTokens.js';

async function buildPage(services, token, t) {
  try {
    const { workspaceName, role } = await getUsableInvite(services, token);
    return {
      status: 200,
      title: t('invite.subject', { workspaceName }),
      paragraphs: [t('invitePage.body', { role: t(`roles.${role}`) })],
      button: { label: t('invitePage.action'), url: `keyturn://invites/${token}` },
      link: { hint: t('invitePage.linkHint'), url: getInviteUrl(token, services.config) },
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return {
      status: getHttpStatus(error.code),
      title: t(`invitePage.${error.code}.title`),
      paragraphs: [t(`invitePage.${error.code}.body`)],
    };
  }
}

/** Mail clients drop links with an app's scheme, so the e-mail links to this page. */
export async function sendInvitePage(services, token, { request, response }) {
  const locale = request.acceptsLanguages(...LOCALES) || 'en';
  const { status, ...content } = await buildPage(services, token, getTranslator(locale));
  response
    .status(status)
    .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
    .send(renderHtml({ locale, ...content }));
}
