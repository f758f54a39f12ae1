import nodemailer from 'nodemailer';
import { renderHtml, renderText } from './renderContent.js';

const SMTP_TIMEOUT_MS = 20_000;

/** The delay doubles from 2 seconds, so the last attempt is about a day after the first. */
export const MAIL_RETRY_OPTIONS = { retryLimit: 15, retryDelay: 2, retryBackoff: true };

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    /**
     * Resolves once the SMTP server has accepted the message. Only jobs call it, so that a failure is retried.
     * @param {string} address
     * @param {import('./renderContent.js').Content} content
     */
    async sendMail(address, content) {
      await transport.sendMail({
        from: mailFrom,
        to: address,
        subject: content.title,
        text: renderText(content),
        html: renderHtml(content),
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
