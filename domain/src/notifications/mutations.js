import { schema } from '../core/index.js';

function markNotificationsRead({ notifications }, { notificationIds }, { actor, occurredAt }) {
  return {
    notifications: notifications
      .filter(
        ({ id, memberId, readAt }) =>
          memberId === actor.id && !readAt && notificationIds.includes(id),
      )
      .map((notification) => ({ ...notification, readAt: occurredAt })),
  };
}

export const notificationMutations = {
  markNotificationsRead: {
    scope: 'workspace',
    permission: 'readNotifications',
    args: { notificationIds: schema.array(schema.id) },
    apply: markNotificationsRead,
  },
};
