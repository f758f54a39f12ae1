import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useContentBottomPadding } from './ScreenBody';
import { SyncRefreshControl } from './SyncRefreshControl';

/** The padded, scrolling content of a form or detail screen. `isRefreshable` adds pull-to-refresh. */
export function ScrollContent({ isRefreshable = false, contentStyle, children }) {
  const paddingBottom = useContentBottomPadding();
  return (
    <KeyboardScrollView
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium },
});
