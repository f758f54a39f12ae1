import { TURN_DATE_FIELDS } from '@keyturn/domain';

const MAX_COLUMN_NAME_LENGTH = 100;

/** Words that do not tell one field from another. */
const FILLER_PATTERN = /\b(?:date|dt|on|of|fecha|de|la)\b|\(.*\)/g;

/** Patterns of normalized column names, from the most to the least reliable. */
const PATTERNS_BY_FIELD = {
  unit: [
    /^(?:bldg|building)?(?:unit|apt|apartment)(?:no|num|number|name)?$/,
    /^(?:numero|no)?(?:unidad|apartamento|departamento|depto)$/,
    /^(?:unit(?:id|code|apt|space)|aptunit|suite|space|flat)$/,
  ],
  building: [/^(?:building|bldg|edificio)(?:no|num|number|name)?$/],
  property: [/^(?:property|community|propiedad)(?:name)?$/, /^(?:site|complex)(?:name)?$/],
  moveOutDate: [
    /^(?:actual)?(?:moved?out|salida)$/,
    /^(?:scheduled|sched|expected|estimated|est|planned|anticipated|next|resident|tenant)moveout$/,
    /^(?:vacate|vacated|vacating|vacant|vacantsince|mo|lastmoveout)$/,
    /^noticefor$/,
    /^(?:noticetovacate|ntv)$/,
  ],
  readyDate: [
    /^(?:target|scheduled|expected|estimated|est)?(?:make|made|movein|rent|unit|market)?ready(?:by)?$/,
    /^(?:readyforshowing|entrega)$/,
  ],
  moveInDate: [
    /^(?:next|new|future|scheduled|sched|expected|estimated|est|planned|anticipated)movein$/,
    /^(?:movein|entrada|proximaentrada)$/,
  ],
  noticeDate: [/^(?:noticefor|(?:scheduled|expected)moveout)$/],
};

function normalizeColumnName(name) {
  return name
    .slice(0, MAX_COLUMN_NAME_LENGTH)
    .replace(/([a-z])([A-Z])|_/g, '$1 $2')
    .toLowerCase()
    .replace(FILLER_PATTERN, '')
    .normalize('NFD')
    .replace(/[^a-z\d]/g, '')
    .replace(/date$/, '');
}

/**
 * Returns, for each field, the indexes of the columns whose names fit it, best first.
 * @param {string[]} columns
 * @returns {Record<string, number[]>}
 */
export function matchColumnNames(columns) {
  const names = columns.map(normalizeColumnName);
  const listIndexes = (pattern) => [...names.keys()].filter((index) => pattern.test(names[index]));
  return Object.fromEntries(
    Object.entries(PATTERNS_BY_FIELD).map(([field, patterns]) => [
      field,
      patterns.flatMap(listIndexes),
    ]),
  );
}

/** Returns whether reports also use this name for a yes/no or task status column. */
export function isPossibleStatusName(name) {
  return /(?:ready|vacate|vacated|vacating|vacant|ntv|mo)\W*$|\?$/i.test(name);
}

/** @param {Record<string, number[]>} indexesByField The result of `matchColumnNames(columns)`. */
export function namesUnitAndDate(columns, indexesByField) {
  const dateIndexes = TURN_DATE_FIELDS.flatMap((field) => indexesByField[field]);
  return (
    indexesByField.unit.length > 0 &&
    dateIndexes.some((index) => !isPossibleStatusName(columns[index]))
  );
}
