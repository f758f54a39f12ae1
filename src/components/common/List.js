import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasSynced } from '../../store/slices/replicaSlice';
import { SPACING } from '../../theme';
import { FirstSyncState } from './FirstSyncState';
import { useContentBottomPadding } from './ScreenBody';
import { SyncRefreshControl } from './SyncRefreshControl';

// Otherwise a row that is inserted at the top would stay hidden above the viewport.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A FlashList of synced rows, with pull-to-refresh and the first-sync states. Items need an `id`.
 * `data` must not come from `useDeferredValue` or a transition: FlashList stores it while rendering,
 * so it throws when React interrupts that render.
 * @param {{emptyState: React.ReactElement, startsWithSectionHeader?: boolean}} props Other props go to FlashList.
 */
export function List({ emptyState, startsWithSectionHeader = false, ...listProps }) {
  const hasSynced = useSelector(selectHasSynced);
  const paddingBottom = useContentBottomPadding();
  const paddingTop = startsWithSectionHeader && listProps.data.length > 0 ? 0 : SPACING.medium;
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingTop, paddingBottom }}
      refreshControl={<SyncRefreshControl />}
      ListEmptyComponent={hasSynced ? emptyState : <FirstSyncState />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.medium },
});
