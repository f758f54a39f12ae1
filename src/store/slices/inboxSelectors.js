import { createSelector } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { selectWorkspaceState } from './workspaceSelectors';

const selectNotificationRows = (state) => selectWorkspaceState(state).notifications;

/** The member's notifications as `{date, notifications}` for each day on the device, newest first. */
export const selectNotificationsByDay = createSelector([selectNotificationRows], (rows) => {
  const daysByDate = new Map();
  const sortedRows = [...rows].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  for (const notification of sortedRows) {
    const date = dayjs(notification.createdAt).format('YYYY-MM-DD');
    if (!daysByDate.has(date)) daysByDate.set(date, { date, notifications: [] });
    daysByDate.get(date).notifications.push(notification);
  }
  return [...daysByDate.values()];
});

export const selectUnreadNotificationIds = createSelector(
  [selectNotificationRows],
  (notifications) => notifications.filter(({ readAt }) => !readAt).map(({ id }) => id),
);

export const selectUnreadCount = (state) => selectUnreadNotificationIds(state).length;
