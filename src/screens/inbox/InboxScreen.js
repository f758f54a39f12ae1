import { LIMITS } from '@keyturn/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, EmptyState, Screen, ScreenHeader, SectionedList } from '../../components/common';
import { getNotificationRoute } from '../../components/inbox/getNotificationRoute';
import { NotificationRow } from '../../components/inbox/NotificationRow';
import { useFormat } from '../../hooks/useFormat';
import { useWritePermission } from '../../hooks/usePermission';
import { useRunAction } from '../../hooks/useRunAction';
import {
  selectNotificationsByDay,
  selectUnreadNotificationIds,
} from '../../store/slices/inboxSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const runAction = useRunAction();
  const member = useSelector(selectMember);
  const days = useSelector(selectNotificationsByDay);
  const unreadIds = useSelector(selectUnreadNotificationIds);
  const canMarkRead = useWritePermission('readNotifications');
  const sections = useMemo(
    () =>
      days.map(({ date, notifications }) => ({
        title: formatRelativeDay(date),
        items: notifications,
      })),
    [days, formatRelativeDay],
  );

  // One mutation takes at most `LIMITS.itemCount` ids.
  async function markRead(ids) {
    for (let index = 0; index < ids.length; index += LIMITS.itemCount) {
      const notificationIds = ids.slice(index, index + LIMITS.itemCount);
      await runAction('markNotificationsRead', { notificationIds });
    }
  }

  function openNotification(notification) {
    if (canMarkRead && !notification.readAt) markRead([notification.id]);
    navigation.navigate(...getNotificationRoute(notification, member));
  }

  const hasUnread = unreadIds.length > 0;
  const markAllButton = (
    <Button
      variant="tinted"
      icon="checkmark-done"
      label={t('inbox:markAllRead')}
      onPress={() => markRead(unreadIds)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('inbox:title')}
          subtitle={hasUnread && t('inbox:unreadCount', { count: unreadIds.length })}
        />
      }
      actions={hasUnread && canMarkRead && markAllButton}
    >
      <SectionedList
        sections={sections}
        renderRow={(notification) => (
          <NotificationRow notification={notification} onPress={openNotification} />
        )}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('inbox:empty.title')}
            message={t('inbox:empty.message', { context: member.role })}
          />
        }
      />
    </Screen>
  );
}
