import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapDetector } from '../../hooks/useDoubleTapDetector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useWritePermission } from '../../hooks/usePermission';
import { selectTechTotals, selectTechTurnStates } from '../../store/slices/taskSelectors';
import { SPACING } from '../../theme';
import { EmptyState, GroupedRow, List, ListRow } from '../common';
import { DonePunchItemRow } from '../punch/DonePunchItemRow';
import { OpenPunchItemRow } from '../punch/OpenPunchItemRow';
import { usePunchCompletion } from '../punch/usePunchCompletion';
import { buildTechTaskRows } from './buildTechTaskRows';
import { TasksFrame } from './TasksFrame';
import { TurnTaskRow } from './TurnTaskRow';

function getRowType(row) {
  return row.type;
}

/** An item that is completed here keeps its row until the user leaves the screen. */
function useTaskRows() {
  const navigation = useNavigation();
  const turnStates = useFocusedSelector(selectTechTurnStates);
  const [expandedTurnIds, setExpandedTurnIds] = useState([]);
  const [retainedItemIds, setRetainedItemIds] = useState([]);
  useEffect(() => navigation.addListener('blur', () => setRetainedItemIds([])), [navigation]);

  const rows = useMemo(
    () => buildTechTaskRows(turnStates, { expandedTurnIds, retainedItemIds }),
    [turnStates, expandedTurnIds, retainedItemIds],
  );
  const retainItem = useCallback((item) => setRetainedItemIds((ids) => [...ids, item.id]), []);

  function toggleUnit({ turn, isExpanded }) {
    setExpandedTurnIds((ids) =>
      isExpanded ? ids.filter((id) => id !== turn.id) : [...ids, turn.id],
    );
  }

  return { rows, retainItem, toggleUnit };
}

/** A Tech's open punch items, grouped by unit. */
export function TechTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { itemCount, unitCount } = useFocusedSelector(selectTechTotals);
  const canComplete = useWritePermission('workOnTurn');
  const { rows, retainItem, toggleUnit } = useTaskRows();
  const { completeItem, evidenceSheet } = usePunchCompletion();
  const isSecondTap = useDoubleTapDetector();

  const openTurn = useCallback(
    ({ turnId }) => navigation.navigate('TurnDetail', { turnId }),
    [navigation],
  );
  const handleItemPress = useCallback(
    (item, event) => {
      if (isSecondTap(item.id, event)) return;
      if (canComplete && !item.done) {
        retainItem(item);
        completeItem(item);
      } else {
        openTurn(item);
      }
    },
    [isSecondTap, canComplete, retainItem, completeItem, openTurn],
  );

  function renderRowContent(row) {
    if (row.type === 'unit') {
      return (
        <TurnTaskRow
          turn={row.turn}
          titleVariant="heading"
          detail={row.turn.accessNote}
          onPress={() => openTurn({ turnId: row.turn.id })}
        />
      );
    }
    if (row.type === 'toggle') {
      return (
        <ListRow
          title={
            row.isExpanded
              ? t('tasks:tech.showFewer')
              : t('tasks:tech.showMore', { count: row.overflowCount })
          }
          titleColor="info"
          trailing={null}
          aria-expanded={row.isExpanded}
          onPress={() => toggleUnit(row)}
        />
      );
    }
    if (row.item.done) return <DonePunchItemRow item={row.item} onPress={handleItemPress} />;
    return <OpenPunchItemRow showsArea item={row.item} onPress={handleItemPress} />;
  }

  const items = t('tasks:tech.items', { count: itemCount });
  return (
    <TasksFrame summary={itemCount > 0 && t('tasks:tech.summary', { items, count: unitCount })}>
      <List
        data={rows}
        getItemType={getRowType}
        renderItem={({ item: row }) => (
          <View style={row.isLast && styles.lastRow}>
            <GroupedRow isFirst={row.type === 'unit'} isLast={row.isLast}>
              {renderRowContent(row)}
            </GroupedRow>
          </View>
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('tasks:tech.emptyTitle')}
            message={t('tasks:tech.emptyMessage')}
            actionLabel={t('tasks:tech.emptyAction')}
            onAction={() => navigation.navigate('Board')}
          />
        }
      />
      {evidenceSheet}
    </TasksFrame>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: SPACING.medium },
});
