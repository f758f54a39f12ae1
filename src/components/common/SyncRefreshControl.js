import { RefreshControl } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { useTheme } from '../../theme';

/** Pull-to-refresh that syncs. On Android the scroll view passes itself as `children`. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const { isRefreshing, refreshData } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.mutedText}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
      onRefresh={refreshData}
      {...props}
    />
  );
}
