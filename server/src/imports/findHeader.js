import { removeUnitPrefix } from '@keyturn/domain';
import { getCellText, listFilledTexts } from './cells.js';
import { matchColumnNames, namesUnitAndDate } from './columnNames.js';
import { isDateCell } from './dates.js';
import { HEADER_SEARCH_ROW_COUNT } from './limits.js';

const MAX_COLUMN_COUNT = 256;

/** The words that the two halves of a split header consist of. */
const HEADER_WORDS = new Set(
  `actual apartment apt available balance bldg building by code community date days de deposit end
   entrada entrega estimated expected expiration fecha first floor for from ft id in last lease made
   make market move name next no notice num number out plan price property ready rent resident
   salida scheduled sq start status target tenant to type unidad unit vacant vacate`.split(/\s+/),
);

function isHeaderHalf(cells) {
  const words =
    listFilledTexts(cells)
      .join(' ')
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  const headerWordCount = words.filter((word) => HEADER_WORDS.has(word)).length;
  return headerWordCount > words.length / 2 && !words.some((word) => /\d/.test(word));
}

function joinHalves(upperCells, lowerCells) {
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) =>
    listFilledTexts([upperCells[index], lowerCells[index]]).join(' '),
  );
}

/** Recognizes a header of unknown names by its shape: digit-free labels directly above a date. */
function isLabelRow(columns, nextCells) {
  return (
    !columns.some((name) => /\d/.test(name)) &&
    nextCells.some((cell, index) => columns[index] && isDateCell(cell)) &&
    columns.every((name, index) => name || !getCellText(nextCells[index]))
  );
}

/** Returns whether `text` is a number or a unit label, which is a sign of a data row. */
function isNumericLabel(text) {
  return /\d/.test(text) && !/\p{L}{3}/u.test(removeUnitPrefix(text));
}

/** Returns 0 for a row that is not a header, and more for each field that its names fit. */
function scoreHeader(columns, followingRows) {
  if (listFilledTexts(columns).length < 2 || columns.some(isDateCell)) return 0;
  const indexesByField = matchColumnNames(columns);
  if (columns.some(isNumericLabel) && !namesUnitAndDate(columns, indexesByField)) return 0;
  const fieldCount = Object.values(indexesByField).filter((indexes) => indexes.length > 0).length;
  if (fieldCount >= 2) return fieldCount + 1;

  const nextCells = followingRows.find((cells) => listFilledTexts(cells).length > 1) ?? [];
  if (isLabelRow(columns, nextCells)) return fieldCount + 1;
  return indexesByField.unit.length > 0 && isHeaderHalf(columns) ? 2 : 0;
}

/**
 * Finds the header, which may span two rows.
 * @param {import('./cells.js').Cell[][]} sheetRows
 * @returns {{columns: string[], dataStartIndex: number, score: number}|undefined}
 */
export function findHeader(sheetRows) {
  const rows = sheetRows
    .slice(0, 2 * HEADER_SEARCH_ROW_COUNT)
    .map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
  const createCandidate = (columns, dataStartIndex) => ({
    columns: columns.slice(0, columns.findLastIndex(Boolean) + 1),
    dataStartIndex,
    score: scoreHeader(columns, rows.slice(dataStartIndex)),
  });

  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((cells, index) => {
    const nextCells = rows[index + 1] ?? [];
    const singleRowCandidate = createCandidate(cells.map(getCellText), index + 1);
    return isHeaderHalf(cells) && isHeaderHalf(nextCells)
      ? [createCandidate(joinHalves(cells, nextCells), index + 2), singleRowCandidate]
      : [singleRowCandidate];
  });
  return candidates.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0];
}
