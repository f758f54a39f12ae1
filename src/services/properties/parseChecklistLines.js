const LIST_MARKER_PATTERN = /^(?:(?:[-*–•·◦▪☐□✓]|\[[ x]?\])\s*|\d+[.)]\s+)+/i;

/**
 * Returns one checklist item for each line of pasted text, without bullets or numbering. A line that
 * ends in a colon names the area of the lines below it. Two spreadsheet columns are area and label.
 * @param {string} text
 * @param {string} defaultArea The area of the lines before the first named one.
 */
export function parseChecklistLines(text, defaultArea) {
  const items = [];
  let area = defaultArea;
  for (const line of text.split(/[\r\n]+/)) {
    const cells = line
      .trim()
      .replace(LIST_MARKER_PATTERN, '')
      .split(/\s*\t\s*/);
    if (cells.length > 1) area = cells.shift();
    const label = cells.join(' ');
    if (label.endsWith(':')) area = label.slice(0, -1);
    else if (label !== '') items.push({ area, label, photoRequired: false });
  }
  return items;
}
