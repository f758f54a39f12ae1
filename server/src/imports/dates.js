import { addDays, isCalendarDate } from '@keyturn/domain';
import { getCellText } from './cells.js';

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

// A date cell that has lost its format shows its serial number. The range covers 2000 to 2099.
const SERIAL_EPOCH = '1899-12-30';
const MIN_SERIAL = 36_526;
const MAX_SERIAL = 73_050;

/** As in POSIX `strptime`, a two-digit year from this one on is in the 1900s. */
const PIVOT_YEAR = 69;

/** Databases and spreadsheets export "no date" as the first or last day of their range. */
const PLACEHOLDER_PATTERN =
  /^\d\d?[-/.]\w+[-/.](?:0000|1899|1900|9999)\b|^(?:0000|1899|1900|9999)-/;
const BLANK_PATTERN = /^(?:[-/ ]*|#?n\/?a|none|null)$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_PATTERN = /,?[ t]\d{1,2}:\d\d[\d:.]* ?(?:[ap]\.? ?m\.?)? ?(?:z|[+-]\d\d:?\d\d)?$/;
const NUMERIC_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th| de)?[-/. ]*(?<month>[a-z]{3,})(?: de)?[-/., ]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})[-/. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/,
];

function getMonthNumber(month) {
  if (/^\d/.test(month)) return Number(month);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1;
}

function buildDate({ year, month, day }) {
  const monthNumber = getMonthNumber(month);
  if (monthNumber > MONTH_NAMES.length) return null;
  const fullYear = year.padStart(4, Number(year) < PIVOT_YEAR ? '20' : '19');
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

function parseUnambiguousDate(text) {
  const serial = Math.floor(Number(text));
  if (serial >= MIN_SERIAL && serial <= MAX_SERIAL) return addDays(SERIAL_EPOCH, serial);
  const pattern = UNAMBIGUOUS_PATTERNS.find((candidate) => candidate.test(text));
  return pattern ? buildDate(pattern.exec(text).groups) : null;
}

/**
 * Returns the cell's `YYYY-MM-DD` date under each date order, or `null` where it is no date.
 * @returns {{isBlank: boolean, monthFirst: string|null, dayFirst: string|null}}
 */
export function parseDateCell(cell) {
  const cellText = getCellText(cell).toLowerCase();
  const isBlank = BLANK_PATTERN.test(cellText) || PLACEHOLDER_PATTERN.test(cellText);
  if (isBlank || cellText.length > MAX_DATE_LENGTH) {
    return { isBlank, monthFirst: null, dayFirst: null };
  }

  const text = cellText.replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
  const numericMatch = NUMERIC_PATTERN.exec(text);
  if (numericMatch) {
    const [, firstPart, secondPart, year] = numericMatch;
    return {
      isBlank,
      monthFirst: buildDate({ year, month: firstPart, day: secondPart }),
      dayFirst: buildDate({ year, month: secondPart, day: firstPart }),
    };
  }

  const date = parseUnambiguousDate(text);
  return { isBlank, monthFirst: date, dayFirst: date };
}

export function isDateCell(cell) {
  if (!cell || !/\d/.test(cell)) return false;
  const { monthFirst, dayFirst } = parseDateCell(cell);
  return Boolean(monthFirst ?? dayFirst);
}

/**
 * Returns the order that a file's dates prove. When they prove neither order, or both, the result
 * is `assumedOrder`.
 * @param {ReturnType<typeof parseDateCell>[]} parsedDates
 * @param {'monthFirst'|'dayFirst'} [assumedOrder]
 */
export function decideDateOrder(parsedDates, assumedOrder = 'monthFirst') {
  const needsMonthFirst = parsedDates.some(({ monthFirst, dayFirst }) => monthFirst && !dayFirst);
  const needsDayFirst = parsedDates.some(({ monthFirst, dayFirst }) => dayFirst && !monthFirst);
  if (needsMonthFirst !== needsDayFirst) {
    return { dateOrder: needsDayFirst ? 'dayFirst' : 'monthFirst', isDateOrderAssumed: false };
  }
  return {
    dateOrder: assumedOrder,
    isDateOrderAssumed: parsedDates.some(({ monthFirst, dayFirst }) => monthFirst !== dayFirst),
  };
}
