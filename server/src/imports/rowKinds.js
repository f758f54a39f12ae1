import { getCellText, listFilledTexts } from './cells.js';

const TOTAL_PATTERN = /^(?:grand |sub[- ]?)?total(?:s|es)?\b|\b(?:sub)?totals?:?$/i;
const COUNT_PATTERN = /^[\d,]+ (?:units?|records?|rows?|unidades)$/i;
const FOOTER_PATTERN = /^(?:printed|generated|exported|created|page|report|source|notes?)\b|:$/i;
const ALPHANUMERIC_PATTERN = /[a-z\d]/i;
const WORD_PATTERN = /[A-Za-zÀ-ž]{4}/;

/** Returns whether text in the unit column names a unit, unlike a rule, a total or a footer. */
export function isUnitLabel(text) {
  if (!WORD_PATTERN.test(text)) return ALPHANUMERIC_PATTERN.test(text);
  return ![TOTAL_PATTERN, COUNT_PATTERN, FOOTER_PATTERN].some((pattern) => pattern.test(text));
}

function isRepeatedHeader(cells, columns) {
  const texts = cells.map(getCellText);
  return (
    texts.some((text) => WORD_PATTERN.test(text)) &&
    columns.every((name, index) => name.includes(texts[index] ?? ''))
  );
}

/** Returns whether a row without any date is a section title, a total or a repeated header. */
export function isLayoutRow(cells, unit, columns) {
  const texts = listFilledTexts(cells);
  const isSectionTitle = texts.length === 1 && WORD_PATTERN.test(unit);
  return isSectionTitle || TOTAL_PATTERN.test(texts[0]) || isRepeatedHeader(cells, columns);
}
