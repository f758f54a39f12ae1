import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Icon, SummaryRow } from '../common';
import { describeNotification } from './describeNotification';

export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { title, detail, icon, tone } = describeNotification(notification, { t, formatDate });
  const isUnread = !notification.readAt;
  return (
    <SummaryRow
      icon={icon}
      tone={isUnread ? tone : 'neutral'}
      title={title}
      titleVariant={isUnread ? 'bodyStrong' : 'body'}
      subtitle={`${notification.payload.propertyName} · ${formatTime(notification.createdAt)}`}
      detail={detail}
      statusLabel={isUnread && t('inbox:unread')}
      trailing={<Icon name="ellipse" size={12} color={isUnread ? 'info' : 'transparent'} />}
      onPress={() => onPress(notification)}
    />
  );
}
