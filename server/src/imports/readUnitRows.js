import { isPreviousMoveIn, LIMITS, removeUnitPrefix } from '@keyturn/domain';
import { getCellText, listFilledTexts } from './cells.js';
import { findShiftedRows } from './findShiftedRows.js';
import { listRowBuildings, listRowProperties } from './groups.js';
import { readDateColumns } from './readDateColumns.js';
import { getRowKind, isUnitLabel } from './rowKinds.js';

const MAX_REPORTED_VALUE_LENGTH = 40;

function hasDate({ moveOutDate, readyDate, moveInDate, noticeDate }, rowIndex) {
  return Boolean(
    moveOutDate[rowIndex] ?? readyDate[rowIndex] ?? moveInDate[rowIndex] ?? noticeDate[rowIndex],
  );
}

function describeInvalidDate(cells, unit, field, { columns, mapping }) {
  // An unquoted separator shifts unmapped cells, such as a resident's name, into mapped columns.
  if (listFilledTexts(cells.slice(columns.length)).length > 0) return { reason: 'misalignedCells' };
  const value = getCellText(cells[mapping[field]]).slice(0, MAX_REPORTED_VALUE_LENGTH);
  return { reason: 'invalidDate', unit, field, value };
}

/** Returns a unit row, a skipped row (which has a `reason`), or `null` for a row about no unit. */
function readRow(cells, rowIndex, layout) {
  const { datesByField } = layout;
  const rowNumber = layout.firstRowNumber + rowIndex;
  const unitCell = cells[layout.mapping.unit];
  const unit = removeUnitPrefix(getCellText(unitCell));

  if (!isUnitLabel(unit)) {
    return hasDate(datesByField, rowIndex) ? { rowNumber, reason: 'missingUnit' } : null;
  }
  if (layout.shiftedRows.has(cells)) return { rowNumber, reason: 'misalignedCells' };
  // A spreadsheet converts a label such as 3-12 to a date, which loses the label.
  if (unitCell instanceof Date || unit.length > LIMITS.nameLength) {
    return { rowNumber, reason: 'invalidUnit' };
  }
  const invalidField = layout.invalidFieldsByRowIndex.get(rowIndex);
  if (invalidField) return { rowNumber, ...describeInvalidDate(cells, unit, invalidField, layout) };

  const moveOutDate = datesByField.moveOutDate[rowIndex] ?? datesByField.noticeDate[rowIndex];
  const moveInDate = datesByField.moveInDate[rowIndex];
  return {
    rowNumber,
    property: layout.rowProperties[rowIndex],
    building: layout.rowBuildings[rowIndex] ?? undefined,
    unit,
    moveOutDate,
    readyDate: datesByField.readyDate[rowIndex],
    moveInDate: isPreviousMoveIn(moveInDate, moveOutDate) ? null : moveInDate,
  };
}

/** The mapping does not fit a table with another header, so that table is reported and not read. */
function readRows({ dataRows, rowKinds }, layout) {
  const rows = [];
  const skippedRows = [];
  let isOtherTable = false;
  rowKinds.forEach((kind, rowIndex) => {
    if (kind === 'otherHeader') {
      isOtherTable = true;
      skippedRows.push({ rowNumber: layout.firstRowNumber + rowIndex, reason: 'otherTable' });
    } else if (kind === 'repeatedHeader') {
      isOtherTable = false;
    } else if (kind === 'data' && !isOtherTable) {
      const row = readRow(dataRows[rowIndex], rowIndex, layout);
      if (row?.reason) skippedRows.push(row);
      else if (row) rows.push(row);
    }
  });
  return { rows, skippedRows };
}

/**
 * Reads the mapped cells of the rows below the header.
 * @param {object} table
 * @param {string[]} table.columns
 * @param {import('./cells.js').Cell[][]} table.leadingRows The header and the rows above it.
 * @param {import('./cells.js').Cell[][]} table.dataRows
 * @param {Record<string, number|null>} mapping
 * @param {{dateOrder?: 'monthFirst'|'dayFirst', properties?: {name: string}[]}} options
 */
export function readUnitRows({ columns, leadingRows, dataRows }, mapping, options) {
  const { dateOrder, isDateOrderAssumed, datesByField, invalidFieldsByRowIndex } = readDateColumns(
    dataRows,
    mapping,
    options.dateOrder,
  );
  if (mapping.unit === null) return { dateOrder, isDateOrderAssumed, rows: [], skippedRows: [] };

  const rowKinds = dataRows.map((cells, rowIndex) =>
    hasDate(datesByField, rowIndex) ? 'data' : getRowKind(cells, columns, mapping.unit),
  );
  const classifiedRows = { leadingRows, dataRows, rowKinds };
  const layout = {
    columns,
    mapping,
    datesByField,
    invalidFieldsByRowIndex,
    firstRowNumber: leadingRows.length + 1,
    shiftedRows: findShiftedRows(dataRows, columns),
    rowProperties: listRowProperties(classifiedRows, mapping.property, options.properties ?? []),
    rowBuildings: listRowBuildings(classifiedRows, mapping.building),
  };
  return { dateOrder, isDateOrderAssumed, ...readRows(classifiedRows, layout) };
}
