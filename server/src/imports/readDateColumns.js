import { IMPORT_DATE_FIELDS } from '@keyturn/domain';
import { getCellText } from './cells.js';
import { decideDateOrder, parseDateCell } from './dates.js';

/**
 * Reads the mapped date columns under one date order. Each distinct value is parsed once.
 * `datesByField` has a date or `null` for every field and row, also for an unmapped field.
 * @param {import('./cells.js').Cell[][]} dataRows
 * @param {Record<string, number|null>} mapping
 * @param {'monthFirst'|'dayFirst'} [assumedOrder]
 */
export function readDateColumns(dataRows, mapping, assumedOrder) {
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

  const dateColumns = IMPORT_DATE_FIELDS.map((field) => {
    const index = mapping[field];
    const parsedDates = index === null ? [] : dataRows.map((cells) => parseCell(cells[index]));
    return { field, parsedDates };
  });
  const { dateOrder, isDateOrderAssumed } = decideDateOrder(
    [...parsedDatesByValue.values()],
    assumedOrder,
  );

  const datesByField = {};
  const invalidFieldsByRowIndex = new Map();
  for (const { field, parsedDates } of dateColumns) {
    const dates = Array(dataRows.length).fill(null);
    parsedDates.forEach((parsedDate, rowIndex) => {
      if (parsedDate[dateOrder]) dates[rowIndex] = parsedDate[dateOrder];
      else if (!parsedDate.isBlank) invalidFieldsByRowIndex.set(rowIndex, field);
    });
    datesByField[field] = dates;
  }
  return { dateOrder, isDateOrderAssumed, datesByField, invalidFieldsByRowIndex };
}
