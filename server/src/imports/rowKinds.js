import { removeUnitPrefix } from '@keyturn/domain';
import { getCellText } from './cells.js';
import { matchColumnNames, namesUnitAndDate } from './columnNames.js';

/** @typedef {'data'|'title'|'footer'|'repeatedHeader'|'otherHeader'} RowKind */

const TOTAL_PATTERN = /^(?:grand |sub[- ]?)?total(?:s|es)?\b|\b(?:sub)?totals?:?$/i;
const COUNT_PATTERN = /^[\d,]+ (?:units?|records?|rows?|unidades)$|^count\b/i;
const FOOTER_PATTERN =
  /^(?:printed|generated|exported|created|page|report|source|notes?)\b|^\*|:$/i;
const UNIT_NUMBER_PATTERN = /^[a-z]{0,3}-?\d[\d-]*[a-z]{0,3}$/i;
const TIME_PATTERN = /\d:\d\d\b/;
const ALPHANUMERIC_PATTERN = /[a-z\d]/i;
/** Matches a word of four letters, or two shorter ones as in `Elm St` and `Lee, Ann`. */
const WORD_PATTERN = /[A-Za-zÀ-ž]{2}(?:,? )?[A-Za-zÀ-ž]{2}/;

/** Returns whether text in the unit column names a unit, unlike a rule, a total or a footer. */
export function isUnitLabel(text) {
  if (UNIT_NUMBER_PATTERN.test(text)) return true;
  if (!WORD_PATTERN.test(text)) return ALPHANUMERIC_PATTERN.test(text);
  return ![TOTAL_PATTERN, COUNT_PATTERN, FOOTER_PATTERN].some((pattern) => pattern.test(text));
}

function isRepeatedHeader(texts, columns) {
  return (
    texts.some((text) => WORD_PATTERN.test(text)) &&
    columns.every((name, index) => name.includes(texts[index] ?? ''))
  );
}

/**
 * Classifies a row that has no date. A total counts as a footer, and a blank row as data.
 * @returns {RowKind}
 */
export function getRowKind(cells, columns, unitIndex) {
  const unit = removeUnitPrefix(getCellText(cells[unitIndex]));
  const firstText = getCellText(cells.find(getCellText));
  if (TOTAL_PATTERN.test(firstText)) return 'footer';
  if (UNIT_NUMBER_PATTERN.test(unit)) return 'data';
  if (TIME_PATTERN.test(unit)) return 'footer';

  const texts = cells.map(getCellText);
  if (isRepeatedHeader(texts, columns)) return 'repeatedHeader';
  const filledCount = texts.filter(Boolean).length;
  if (filledCount === 1 && WORD_PATTERN.test(firstText)) {
    // The digit tells the footer `Page 2` from the title `Page Street Lofts`.
    return /\d/.test(firstText) && !isUnitLabel(firstText) ? 'footer' : 'title';
  }
  const isPossibleHeader = filledCount > 1 && !/\d/.test(unit);
  return isPossibleHeader && namesUnitAndDate(texts, matchColumnNames(texts))
    ? 'otherHeader'
    : 'data';
}
