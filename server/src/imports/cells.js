/** @typedef {string|number|boolean|Date|null|undefined} Cell */

// Exporters write `="04"` or `'04` so that a spreadsheet keeps the leading zero.
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(.*)$/;
const PLAIN_TEXT_PATTERN = /^[\w/-]*$/;

/** Returns the cell's text without padding, invisible characters or a text marker. */
export function getCellText(cell) {
  if (typeof cell === 'string' && PLAIN_TEXT_PATTERN.test(cell)) return cell;
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  return String(cell ?? '')
    .normalize()
    .replace(/[\u00ad\u200b\u2060\ufeff\p{Bidi_Control}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1$2')
    .trim();
}

export function listFilledTexts(cells) {
  return cells.map(getCellText).filter((text) => text !== '');
}
