import { groupBy } from '../core/groupBy.js';
import { countDaysBetween } from '../core/index.js';
import { isTurnClosed } from '../turns/status.js';
import { addBuildingPrefixes } from './addBuildingPrefixes.js';
import { getImportKey, TURN_DATE_FIELDS } from './fields.js';
import { planAfterClosedTurn, planNewTurn, planUpdate } from './planRow.js';

export const IMPORT_STATUSES = ['new', 'update', 'unchanged', 'skipped'];

/**
 * @typedef {object} ImportEntry What importing one row does.
 * @property {object} row
 * @property {object} [property]
 * @property {'new'|'update'|'unchanged'|'skipped'} status
 * @property {string|null} reason
 * @property {object} [fields] The dates to write. The user may select a skipped entry that has them.
 * @property {object} [turn] The turn that `fields` update. Without it, they create a turn.
 * @property {number} [firstRowNumber] The earlier row of the same unit.
 */

/** Returns the turn whose move-out is nearest to `moveOutDate`. An active turn wins a tie. */
function findNearestTurn(turnStates, moveOutDate) {
  const getDistance = (turn) => Math.abs(countDaysBetween(turn.moveOutDate, moveOutDate));
  return turnStates
    .map(({ turn }) => turn)
    .sort((a, b) => getDistance(a) - getDistance(b) || isTurnClosed(a) - isTurnClosed(b))[0];
}

/** Plans a row that has no dates or describes a closed turn. Returns `null` for any other row. */
function planInactiveRow({ row, property }, turnStates) {
  if (TURN_DATE_FIELDS.every((field) => !row[field]))
    return { status: 'skipped', reason: 'noDates' };
  const turn = row.moveOutDate && findNearestTurn(turnStates, row.moveOutDate);
  return turn && isTurnClosed(turn) ? planAfterClosedTurn(row, turn, property) : null;
}

/** A rent roll lists a unit once for the leaving resident and again for the next one. */
function mergeEntries([firstEntry, ...laterEntries]) {
  const mergedRow = { ...firstEntry.row };
  const skippedEntries = [];
  for (const entry of laterEntries) {
    const filledFields = TURN_DATE_FIELDS.filter((field) => entry.row[field]);
    const hasConflict = filledFields.some(
      (field) => mergedRow[field] && mergedRow[field] !== entry.row[field],
    );
    if (!hasConflict) for (const field of filledFields) mergedRow[field] = entry.row[field];
    const reason = hasConflict ? 'conflictingRow' : 'mergedRow';
    skippedEntries.push({
      ...entry,
      status: 'skipped',
      reason,
      firstRowNumber: mergedRow.rowNumber,
    });
  }
  return { mergedRow, skippedEntries };
}

/** Lets the user start a turn from a row that is skipped only as a precaution. */
function offerNewTurn(entry, today) {
  const row = { ...entry.row, moveOutDate: entry.row.moveOutDate ?? today };
  return { ...entry, fields: planNewTurn(row, entry.property).fields };
}

/** Plans all rows of one unit, so that at most one of them writes. */
function planUnit(entries, turnStates, today) {
  const { property } = entries[0];
  const activeTurnState = turnStates.find(({ turn }) => !isTurnClosed(turn));
  const checkedEntries = entries.map((entry) => ({
    ...entry,
    ...planInactiveRow(entry, turnStates),
  }));
  const inactiveEntries = checkedEntries.filter((entry) => entry.status);
  const currentEntries = checkedEntries.filter((entry) => !entry.status);

  if (currentEntries.length === 0) {
    if (activeTurnState) return inactiveEntries;
    const offeredEntry = inactiveEntries.find((entry) => entry.status === 'skipped');
    return inactiveEntries.map((entry) =>
      entry === offeredEntry ? offerNewTurn(entry, today) : entry,
    );
  }

  const { mergedRow: row, skippedEntries } = mergeEntries(currentEntries);
  const plan = activeTurnState
    ? planUpdate(row, activeTurnState, property)
    : planNewTurn(row, property);
  return [{ row, property, ...plan }, ...skippedEntries, ...inactiveEntries];
}

/**
 * Decides what each row of an import preview does to the existing turns.
 * @param {object} input
 * @param {object[]} input.rows
 * @param {Map<string|null, object|undefined>} input.propertiesByLabel Keyed by `row.property`.
 * @param {import('../core/state.js').TurnState[]} input.turnStates Active and closed turns.
 * @param {string} input.today The move-out of a selected row that has no dates.
 * @returns {ImportEntry[]} In row order.
 */
export function planImport({ rows, propertiesByLabel, turnStates, today }) {
  const turnStatesByKey = groupBy(turnStates, ({ turn }) =>
    getImportKey(turn.propertyId, turn.unit),
  );
  const rowEntries = rows.map((row) => ({ row, property: propertiesByLabel.get(row.property) }));
  const entriesByKey = groupBy(
    addBuildingPrefixes(rowEntries, turnStatesByKey),
    ({ row, property }) => getImportKey(property?.id, row.unit),
  );
  return [...entriesByKey]
    .flatMap(([key, entries]) =>
      entries[0].property
        ? planUnit(entries, turnStatesByKey.get(key) ?? [], today)
        : entries.map((entry) => ({ ...entry, status: 'skipped', reason: 'noProperty' })),
    )
    .sort((a, b) => a.row.rowNumber - b.row.rowNumber);
}
