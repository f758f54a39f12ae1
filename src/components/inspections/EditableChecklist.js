import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { buildAreaSections } from '../checklists/buildAreaSections';
import { buildSectionRows, Button, KeyboardScrollView, Screen, SectionedList } from '../common';
import { appendBulkPassItem, BulkPassRow } from './BulkPassRow';
import { ChecklistHeader } from './ChecklistHeader';
import { ChecklistRow } from './ChecklistRow';
import { DraftMenuButton } from './DraftMenuButton';
import { useChecklistEditor } from './useChecklistEditor';

/** The first row is an area's header. */
const FIRST_ITEM_INDEX = 1;

/** Keeps the focused note above the action bar, which rises with the keyboard. */
function renderScrollComponent(props) {
  return <KeyboardScrollView {...props} />;
}

/** Returns the index of the first open item after the row `currentId`, wrapping around, or -1. */
function findNextOpenIndex(rows, currentId) {
  const currentIndex = rows.findIndex((row) => row.id === currentId);
  const nextIndex = rows.findIndex((row, index) => index > currentIndex && row.item?.isOpen);
  return nextIndex === -1 ? rows.findIndex((row) => row.item?.isOpen) : nextIndex;
}

/**
 * A draft for a member who may edit it. `items` come from `buildChecklistItems`. It opens at the item
 * `initialResultId`, or else at the first open one.
 */
export function EditableChecklist({ turn, inspection, items, initialResultId }) {
  const { t } = useTranslation();
  const prefersReducedMotion = useReducedMotion();
  const editor = useChecklistEditor(inspection);
  const finishInspection = useSingleFlight(editor.finishInspection);
  const listRef = useRef(null);
  const [highlightedId, setHighlightedId] = useState(null);
  const sections = useMemo(
    () => buildAreaSections(t, items, (item) => !item.isOpen).map(appendBulkPassItem),
    [t, items],
  );
  const rows = buildSectionRows(sections);
  const openCount = items.filter((item) => item.isOpen).length;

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

  function renderRow(item) {
    if (item.isBulkPass)
      return <BulkPassRow area={item.area} onPress={() => editor.passResults(item.resultIds)} />;
    return (
      <ChecklistRow
        // The key resets a row's state when the list recycles it for another item.
        key={item.id}
        item={item}
        editor={editor}
        isHighlighted={item.isOpen && item.id === highlightedId}
      />
    );
  }

  return (
    <Screen
      header={
        <ChecklistHeader turn={turn} kind={inspection.kind} items={items}>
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
      <SectionedList
        ref={listRef}
        sections={sections}
        renderRow={renderRow}
        renderScrollComponent={renderScrollComponent}
        onLoad={showInitialItem}
      />
    </Screen>
  );
}
