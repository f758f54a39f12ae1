import { MAIL_RETRY_OPTIONS } from '../mail/createMailer.js';
import { buildNotificationMail } from './buildNotificationMail.js';

async function sendNotification({ database, mailer }, { memberId, notification }) {
  const recipient = await database('members')
    .join('users', 'users.id', 'members.userId')
    .join('workspaces', 'workspaces.id', 'members.workspaceId')
    .where({ 'members.id': memberId, active: true })
    .first('users.email', 'locale', 'workspaces.name as workspaceName');
  if (!recipient) return;
  await mailer.sendMail(recipient.email, buildNotificationMail(notification, recipient));
}

export const sendNotificationJob = {
  name: 'send-notification',
  retryOptions: MAIL_RETRY_OPTIONS,
  run: sendNotification,
};

/** Returns the `PushGateway` that delivers notifications by e-mail. */
export function createPushGateway(jobQueue) {
  return {
    /** The e-mail is sent only if `transaction`, which stores the Notification row, commits. */
    async notify(memberId, { type, payload }, transaction) {
      const data = { memberId, notification: { type, payload } };
      await jobQueue.enqueueJob(sendNotificationJob.name, data, transaction);
    },
  };
}
