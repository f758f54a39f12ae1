/** @typedef {string|number|boolean|Date|null|undefined} Cell */

// Exporters write `="04"` or `'04` so that a spreadsheet keeps the leading zero.
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(.*)$/;
/** Matches text that may need more than trimming: not printable ASCII, a marker, or two spaces. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]|^['=]| {2}/;

/** Returns the cell's text without padding, invisible characters or a text marker. */
export function getCellText(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  const text = String(cell ?? '').trim();
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text;
  return text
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
