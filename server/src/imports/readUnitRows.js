import { IMPORT_DATE_FIELDS, isPreviousMoveIn, LIMITS, removeUnitPrefix } from '@keyturn/domain';
import { getCellText, listFilledTexts } from './cells.js';
import { decideDateOrder, parseDateCell } from './dates.js';
import { isLayoutRow, isUnitLabel } from './rowKinds.js';

const MAX_REPORTED_VALUE_LENGTH = 40;

/** Applies `parseDateCell` to the mapped date columns, once for each distinct value. */
function parseDateColumns(dataRows, mapping) {
  const parsedDatesByValue = new Map();
  function parseCell(cell) {
    const value = typeof cell === 'string' ? cell : getCellText(cell);
    let parsedDate = parsedDatesByValue.get(value);
    if (!parsedDate) {
      parsedDate = parseDateCell(value);
      parsedDatesByValue.set(value, parsedDate);
    }
    return parsedDate;
  }

  const dateColumns = IMPORT_DATE_FIELDS.filter((field) => mapping[field] !== null).map((field) => {
    const index = mapping[field];
    return { field, index, parsedDates: dataRows.map((cells) => parseCell(cells[index])) };
  });
  return { dateColumns, distinctDates: [...parsedDatesByValue.values()] };
}

function readDate(column, rowIndex, dateOrder) {
  return column ? column.parsedDates[rowIndex][dateOrder] : null;
}

function readDates(rowIndex, { dateColumnsByField: columns, dateOrder }) {
  const moveOutDate =
    readDate(columns.moveOutDate, rowIndex, dateOrder) ??
    readDate(columns.noticeDate, rowIndex, dateOrder);
  const moveInDate = readDate(columns.moveInDate, rowIndex, dateOrder);
  return {
    moveOutDate,
    readyDate: readDate(columns.readyDate, rowIndex, dateOrder),
    moveInDate: isPreviousMoveIn(moveInDate, moveOutDate) ? null : moveInDate,
  };
}

function findInvalidColumn(rowIndex, { dateColumns, dateOrder }) {
  return dateColumns.find(
    ({ parsedDates }) => !parsedDates[rowIndex].isBlank && !parsedDates[rowIndex][dateOrder],
  );
}

function describeInvalidDate(cells, unit, { field, index }, columns) {
  // An unquoted separator shifts unmapped cells, such as a resident's name, into mapped columns.
  if (listFilledTexts(cells.slice(columns.length)).length > 0) return { reason: 'misalignedCells' };
  const value = getCellText(cells[index]).slice(0, MAX_REPORTED_VALUE_LENGTH);
  return { reason: 'invalidDate', unit, field, value };
}

/** A grouped report names the property only in a group's first row, so the reader remembers it. */
function createPropertyReader(columnIndex) {
  let previousCell;
  let property = null;
  return (cells) => {
    if (columnIndex !== null && cells[columnIndex] !== previousCell) {
      previousCell = cells[columnIndex];
      property = getCellText(previousCell).slice(0, LIMITS.nameLength) || property;
    }
    return property;
  };
}

/** Returns a unit row, a skipped row (which has a `reason`), or `null` for a row about no unit. */
function readRow(cells, rowIndex, property, layout) {
  const rowNumber = layout.dataStartIndex + rowIndex + 1;
  const unitCell = cells[layout.mapping.unit];
  const unit = removeUnitPrefix(getCellText(unitCell));
  const { moveOutDate, readyDate, moveInDate } = readDates(rowIndex, layout);
  const hasDate = Boolean(moveOutDate ?? readyDate ?? moveInDate);

  if (!isUnitLabel(unit)) return hasDate ? { rowNumber, reason: 'missingUnit' } : null;
  if (!hasDate && isLayoutRow(cells, unit, layout.columns)) return null;
  // A spreadsheet converts a label such as 3-12 to a date, which loses the label.
  if (unitCell instanceof Date || unit.length > LIMITS.nameLength) {
    return { rowNumber, reason: 'invalidUnit' };
  }
  const invalidColumn = findInvalidColumn(rowIndex, layout);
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
  const { dateColumns, distinctDates } = parseDateColumns(dataRows, mapping);
  const { dateOrder, isDateOrderAssumed } = decideDateOrder(distinctDates, assumedOrder);
  const result = { dateOrder, isDateOrderAssumed, rows: [], skippedRows: [] };
  if (mapping.unit === null) return result;

  const dateColumnsByField = Object.fromEntries(
    dateColumns.map((column) => [column.field, column]),
  );
  const layout = { columns, dataStartIndex, mapping, dateColumns, dateColumnsByField, dateOrder };
  const readProperty = createPropertyReader(mapping.property);
  dataRows.forEach((cells, rowIndex) => {
    const row = readRow(cells, rowIndex, readProperty(cells), layout);
    if (row?.reason) result.skippedRows.push(row);
    else if (row) result.rows.push(row);
  });
  return result;
}
