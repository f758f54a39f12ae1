import { getCellText } from './cells.js';
import { isDateCell } from './dates.js';

const SAMPLE_ROW_COUNT = 20;

/**
 * An unquoted separator, as in `Lee, Ann`, moves each later cell into the next column, where a date
 * still reads as a date. Such a row is longer than the others and has other text in a date column.
 * @returns {Set<import('./cells.js').Cell[]>} Elements of `dataRows`.
 */
export function findShiftedRows(dataRows, columns) {
  const alignedLength = dataRows.reduce(
    (minLength, { length }) => (length < columns.length ? minLength : Math.min(minLength, length)),
    Infinity,
  );
  const longRows = dataRows.filter(({ length }) => length > alignedLength);
  if (longRows.length === 0) return new Set();

  const alignedRows = dataRows
    .filter(({ length }) => length === alignedLength)
    .slice(0, SAMPLE_ROW_COUNT);
  const dateIndexes = [...columns.keys()].filter((index) =>
    alignedRows.some((cells) => isDateCell(cells[index])),
  );
  return new Set(
    longRows.filter((cells) =>
      dateIndexes.some((index) => getCellText(cells[index]) && !isDateCell(cells[index])),
    ),
  );
}
