import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { usePermission } from '../../hooks/usePermission';
import { selectPendingCount, selectRejectedCount } from '../../store/slices/outboxSelectors';
import { selectIsOffline } from '../../store/slices/syncSlice';
import { selectIsReadOnly } from '../../store/slices/workspaceSelectors';
import { SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function useBannerContent() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const isReadOnly = useSelector(selectIsReadOnly);
  const pendingCount = useSelector((state) =>
    selectIsOffline(state) ? selectPendingCount(state) : 0,
  );
  const rejectedCount = useSelector(selectRejectedCount);
  const canRenew = usePermission('manageSubscription');

  if (isOffline) {
    return {
      icon: 'cloud-offline-outline',
      message: t('common:banner.offline', { count: pendingCount }),
      routeName: 'PendingChanges',
    };
  }
  if (isReadOnly) {
    return {
      icon: 'lock-closed-outline',
      message: t(canRenew ? 'common:banner.renew' : 'common:banner.readOnly'),
      routeName: 'Subscription',
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      message: t('common:banner.rejected', { count: rejectedCount }),
      routeName: 'PendingChanges',
    };
  }
  return null;
}

/** A row under the header that reports an offline phone, a read-only workspace or rejected changes. */
export function SyncBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { colors } = useTheme();
  const content = useBannerContent();
  if (!content || content.routeName === route.name) return null;
  return (
    <Touchable
      label={content.message}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.inverse }]}
      onPress={() => navigation.navigate(content.routeName)}
    >
      <Icon name={content.icon} size={18} color="onInverse" />
      <Text variant="secondaryStrong" color="onInverse" style={styles.message}>
        {content.message}
      </Text>
      <Icon name="chevron-forward" size={16} color="onInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
  message: { flexShrink: 1 },
});
