import { findPropertyByLabel, LIMITS } from '@keyturn/domain';
import { getCellText, listFilledTexts } from './cells.js';

// A grouped report names a property or a building once: in a title row, or in a column of the
// group's first row.

/**
 * @typedef {object} ClassifiedRows
 * @property {import('./cells.js').Cell[][]} leadingRows The header and the rows above it.
 * @property {import('./cells.js').Cell[][]} dataRows
 * @property {import('./rowKinds.js').RowKind[]} rowKinds One for each of `dataRows`.
 */

const PROPERTY_TITLE_PATTERN = /^(?:property|community|propiedad)(?: name)? ?[:=-] ?(.+)/i;
const BUILDING_TITLE_PATTERN = /^(?:building|bldg|edificio)[ .:#-]+(\w+)/i;
const STATUS_TITLE_PATTERN =
  /^(?:vacant|(?:on )?notice|occupied|current|future|move[- ]?(?:in|out))/i;

/** Replaces each `undefined` of `labels` with the label before it. */
function fillDown(labels, initialLabel = null) {
  let currentLabel = initialLabel;
  return labels.map((label) => {
    if (label !== undefined) currentLabel = label?.slice(0, LIMITS.nameLength) ?? null;
    return currentLabel;
  });
}

function listColumnLabels({ dataRows, rowKinds }, columnIndex) {
  let previousCell;
  return dataRows.map((cells, rowIndex) => {
    const hasLabel = rowKinds[rowIndex] === 'data' || rowKinds[rowIndex] === 'title';
    if (!hasLabel || cells[columnIndex] === previousCell) return undefined;
    previousCell = cells[columnIndex];
    return getCellText(previousCell) || undefined;
  });
}

function getTitle(cells) {
  return listFilledTexts(cells).join(' ').slice(0, LIMITS.nameLength);
}

/** The first group's title can precede the header, but counts only in a file that has groups. */
function fillDownTitles({ leadingRows, dataRows, rowKinds }, parseTitle) {
  if (!rowKinds.includes('title')) return Array(dataRows.length).fill(null);
  const labels = dataRows.map((cells, rowIndex) =>
    rowKinds[rowIndex] === 'title' ? parseTitle(getTitle(cells)) : undefined,
  );
  const leadingLabels = labels.some(Boolean) ? leadingRows.map(getTitle).map(parseTitle) : [];
  return fillDown(labels, leadingLabels.findLast(Boolean));
}

function parseBuildingTitle(title) {
  return BUILDING_TITLE_PATTERN.exec(title)?.[1];
}

/**
 * Returns `undefined` for a subgroup of the current property. An unknown title may name another
 * property or a resident, so it ends the group and is never returned.
 */
function parsePropertyTitle(title, properties) {
  const name =
    PROPERTY_TITLE_PATTERN.exec(title)?.[1] ?? findPropertyByLabel(properties, title)?.name;
  if (name) return name;
  return parseBuildingTitle(title) || STATUS_TITLE_PATTERN.test(title) ? undefined : null;
}

/**
 * @param {ClassifiedRows} rows
 * @param {number|null} columnIndex
 * @param {{name: string}[]} properties The workspace's properties.
 * @returns {(string|null)[]} The property label of each data row.
 */
export function listRowProperties(rows, columnIndex, properties) {
  return columnIndex === null
    ? fillDownTitles(rows, (title) => parsePropertyTitle(title, properties))
    : fillDown(listColumnLabels(rows, columnIndex));
}

/**
 * @param {ClassifiedRows} rows
 * @param {number|null} columnIndex
 * @returns {(string|null)[]} The building of each data row.
 */
export function listRowBuildings(rows, columnIndex) {
  return columnIndex === null
    ? fillDownTitles(rows, parseBuildingTitle)
    : fillDown(listColumnLabels(rows, columnIndex));
}
