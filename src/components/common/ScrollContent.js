import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING, TAP_SIZE } from '../../theme';
import { useContentBottomPadding } from './ScreenBody';
import { SyncRefreshControl } from './SyncRefreshControl';

/** Keeps the focused field and its error above the action bar, which rises with the keyboard. */
const FOCUSED_FIELD_OFFSET = 2 * TAP_SIZE + SPACING.large;

/** The padded, scrolling content of a form or detail screen. `isRefreshable` adds pull-to-refresh. */
export function ScrollContent({ isRefreshable = false, contentStyle, children }) {
  const paddingBottom = useContentBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium },
});
