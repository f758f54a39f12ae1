import { IMPORT_DATE_FIELDS, isPreviousMoveIn, LIMITS, removeUnitPrefix } from '@keyturn/domain';
import { getCellText, listFilledTexts, memoizeByCell } from './cells.js';
import { decideDateOrder, parseDateCell } from './dates.js';
import { isLayoutRow, isUnitLabel } from './rowKinds.js';

const MAX_REPORTED_VALUE_LENGTH = 40;

/** Returns the result of `parseDateCell` for each distinct cell of the date columns. */
function parseDateColumns(dataRows, dateColumns) {
  const parsedDatesByKey = new Map();
  const getKey = (cell) => (cell instanceof Date ? cell.getTime() : cell);
  for (const { index } of dateColumns) {
    for (const cells of dataRows) {
      const key = getKey(cells[index]);
      if (!parsedDatesByKey.has(key)) parsedDatesByKey.set(key, parseDateCell(cells[index]));
    }
  }
  return {
    parsedDates: [...parsedDatesByKey.values()],
    getParsedDate: (cell) => parsedDatesByKey.get(getKey(cell)),
  };
}

function readDates(cells, { dateColumns, getParsedDate, dateOrder }) {
  const dates = { moveOutDate: null, readyDate: null, moveInDate: null, noticeDate: null };
  let invalidColumn = null;
  for (const column of dateColumns) {
    const parsedDate = getParsedDate(cells[column.index]);
    if (parsedDate.isBlank) continue;
    if (parsedDate[dateOrder]) dates[column.field] = parsedDate[dateOrder];
    else invalidColumn ??= column;
  }

  const moveOutDate = dates.moveOutDate ?? dates.noticeDate;
  const moveInDate = isPreviousMoveIn(dates.moveInDate, moveOutDate) ? null : dates.moveInDate;
  return { moveOutDate, readyDate: dates.readyDate, moveInDate, invalidColumn };
}

function describeInvalidDate(cells, unit, { field, index }, columns) {
  // An unquoted separator shifts unmapped cells, such as a resident's name, into mapped columns.
  if (listFilledTexts(cells.slice(columns.length)).length > 0) return { reason: 'misalignedCells' };
  const value = getCellText(cells[index]).slice(0, MAX_REPORTED_VALUE_LENGTH);
  return { reason: 'invalidDate', unit, field, value };
}

/** Returns a unit row, a skipped row (which has a `reason`), or `null` for a row about no unit. */
function readRow(cells, rowNumber, property, layout) {
  const unitCell = cells[layout.mapping.unit];
  const unit = removeUnitPrefix(getCellText(unitCell));
  const { moveOutDate, readyDate, moveInDate, invalidColumn } = readDates(cells, layout);
  const hasDate = Boolean(moveOutDate ?? readyDate ?? moveInDate);

  if (!isUnitLabel(unit)) return hasDate ? { rowNumber, reason: 'missingUnit' } : null;
  if (!hasDate && isLayoutRow(cells, unit, layout.columns)) return null;
  // A spreadsheet converts a label such as 3-12 to a date, which loses the label.
  if (unitCell instanceof Date || unit.length > LIMITS.nameLength) {
    return { rowNumber, reason: 'invalidUnit' };
  }
  if (invalidColumn) {
    return { rowNumber, ...describeInvalidDate(cells, unit, invalidColumn, layout.columns) };
  }
  return { rowNumber, property, unit, moveOutDate, readyDate, moveInDate };
}

/**
 * Reads the mapped cells of the rows below the header.
 * @param {import('./cells.js').Cell[][]} dataRows
 * @param {{columns: string[], dataStartIndex: number}} header
 * @param {Record<string, number|null>} mapping
 * @param {'monthFirst'|'dayFirst'} [assumedOrder]
 */
export function readUnitRows(dataRows, { columns, dataStartIndex }, mapping, assumedOrder) {
  const dateColumns = IMPORT_DATE_FIELDS.filter((field) => mapping[field] !== null).map(
    (field) => ({ field, index: mapping[field] }),
  );
  const { parsedDates, getParsedDate } = parseDateColumns(dataRows, dateColumns);
  const { dateOrder, isDateOrderAssumed } = decideDateOrder(parsedDates, assumedOrder);
  const result = { dateOrder, isDateOrderAssumed, rows: [], skippedRows: [] };
  if (mapping.unit === null) return result;

  const layout = { columns, mapping, dateColumns, getParsedDate, dateOrder };
  const readProperty = memoizeByCell((cell) => getCellText(cell).slice(0, LIMITS.nameLength));
  let property = null;
  dataRows.forEach((cells, index) => {
    // A grouped report names the property only in the first row of its group.
    if (mapping.property !== null) property = readProperty(cells[mapping.property]) || property;
    const row = readRow(cells, dataStartIndex + index + 1, property, layout);
    if (row?.reason) result.skippedRows.push(row);
    else if (row) result.rows.push(row);
  });
  return result;
}
