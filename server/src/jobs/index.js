import { deletePhotosJob } from '../account/deleteAccount.js';
import { sendCodeJob } from '../auth/codes.js';
import { reviewSubscriptionsJob } from '../billing/reviewSubscription.js';
import { cleanUpJob } from '../cleanup/cleanUpJob.js';
import { sendInviteJob } from '../invites/sendInviteJob.js';
import { sendNotificationJob } from '../push/createPushGateway.js';
import { flagStallsJob } from '../stalls/flagStallsJob.js';

/** @type {import('./createJobQueue.js').Job[]} */
export const JOBS = [
  sendCodeJob,
  sendInviteJob,
  sendNotificationJob,
  deletePhotosJob,
  flagStallsJob,
  reviewSubscriptionsJob,
  cleanUpJob,
];
