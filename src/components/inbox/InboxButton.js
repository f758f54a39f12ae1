import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUnreadCount } from '../../store/slices/inboxSelectors';
import { IconButton } from '../common';

/** The bell that opens the Inbox, with the count of unread notifications. */
export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);
  return (
    <IconButton
      icon="notifications-outline"
      label={t('inbox:button', { count: unreadCount })}
      count={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
