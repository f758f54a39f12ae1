import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { findNextOpenIndex } from '../../store/slices/inspectionSelectors';
import { Button, Screen } from '../common';
import { ChecklistHeader } from './ChecklistHeader';
import { ChecklistList } from './ChecklistList';
import { ChecklistRow } from './ChecklistRow';
import { DraftMenuButton } from './DraftMenuButton';
import { useChecklistEditor } from './useChecklistEditor';
import { useSingleFlight } from './useSingleFlight';

/** The first row is an area's header. */
const FIRST_ITEM_INDEX = 1;

/**
 * A draft for a member who may edit it. `rows` come from `buildChecklistRows`. It opens at the item
 * `initialResultId`, or else at the first open one.
 */
export function EditableChecklist({ turn, inspection, rows, initialResultId }) {
  const { t } = useTranslation();
  const prefersReducedMotion = useReducedMotion();
  const editor = useChecklistEditor(inspection);
  const finishInspection = useSingleFlight(editor.finishInspection);
  const listRef = useRef(null);
  const [highlightedId, setHighlightedId] = useState(null);
  const openCount = rows.filter((row) => row.item?.isOpen).length;

  function showInitialItem() {
    const index = rows.findIndex((row) =>
      initialResultId ? row.id === initialResultId : row.item?.isOpen,
    );
    if (index > FIRST_ITEM_INDEX)
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function showNextOpenItem() {
    const index = findNextOpenIndex(rows, highlightedId);
    Keyboard.dismiss();
    setHighlightedId(rows[index].id);
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: !prefersReducedMotion });
    AccessibilityInfo.announceForAccessibility(rows[index].item.label);
  }

  // The key resets a row's state when the list recycles it for another item.
  const renderRow = (item) => (
    <ChecklistRow
      key={item.id}
      item={item}
      editor={editor}
      isHighlighted={item.isOpen && item.id === highlightedId}
    />
  );

  return (
    <Screen
      header={
        <ChecklistHeader turn={turn} kind={inspection.kind} rows={rows}>
          <DraftMenuButton inspection={inspection} />
        </ChecklistHeader>
      }
      actions={
        openCount > 0 ? (
          <Button
            icon="arrow-down"
            label={t('inspections:checklist.nextOpen', { count: openCount })}
            onPress={showNextOpenItem}
          />
        ) : (
          <Button
            icon="checkmark"
            label={t('inspections:checklist.finish')}
            onPress={finishInspection}
          />
        )
      }
    >
      <ChecklistList
        ref={listRef}
        rows={rows}
        renderRow={renderRow}
        onLoad={showInitialItem}
        onBulkPass={editor.passResults}
      />
    </Screen>
  );
}
