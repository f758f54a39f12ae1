import { groupBy, IMPORT_STATUSES, planImport } from '@keyturn/domain';
import { useCallback, useMemo, useState } from 'react';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { selectTurnStates } from '../../store/slices/turnSelectors';

/** A changed mapping can put another unit on the same row number. */
export function getEntryKey({ row }) {
  return `${row.rowNumber}/${row.unit}`;
}

/** Returns the entries of a preview, unreadable rows first, and the user's selection among them. */
export function useImportPlan({ rows, skippedRows }, propertiesByLabel) {
  const turnStates = useFocusedSelector(selectTurnStates);
  const today = useToday();
  const [selectionsByKey, setSelectionsByKey] = useState(new Map());

  const entries = useMemo(() => {
    const plannedEntries = planImport({ rows, propertiesByLabel, turnStates, today });
    const entriesByStatus = groupBy(plannedEntries, ({ status }) => status);
    return [
      ...skippedRows.map((row) => ({
        row,
        status: 'skipped',
        reason: row.reason,
        isUnreadable: true,
      })),
      ...IMPORT_STATUSES.flatMap((status) => entriesByStatus.get(status) ?? []),
    ];
  }, [rows, skippedRows, propertiesByLabel, turnStates, today]);

  function isSelected(entry) {
    if (!entry.fields) return false;
    return selectionsByKey.get(getEntryKey(entry)) ?? entry.status !== 'skipped';
  }

  const selectEntries = useCallback((changedEntries, value) => {
    const changes = changedEntries.map((entry) => [getEntryKey(entry), value]);
    setSelectionsByKey((selections) => new Map([...selections, ...changes]));
  }, []);

  return { entries, isSelected, selectEntries };
}
