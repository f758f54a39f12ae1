import { groupBy } from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { getDeviceDate } from '../../services/getDeviceDate';
import { selectWorkspaceState } from './workspaceSelectors';

const selectNotificationRows = (state) => selectWorkspaceState(state).notifications;

/** The member's notifications as `{date, notifications}` for each day on the device, newest first. */
export const selectNotificationsByDay = createSelector([selectNotificationRows], (rows) => {
  const sortedRows = [...rows].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const rowsByDate = groupBy(sortedRows, ({ createdAt }) => getDeviceDate(createdAt));
  return [...rowsByDate].map(([date, notifications]) => ({ date, notifications }));
});

export const selectUnreadNotificationIds = createSelector(
  [selectNotificationRows],
  (notifications) => notifications.filter(({ readAt }) => !readAt).map(({ id }) => id),
);

export const selectUnreadCount = (state) => selectUnreadNotificationIds(state).length;
