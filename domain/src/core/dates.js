export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const dateFormatsByTimeZone = new Map();

function getDateFormat(timeZone) {
  if (!dateFormatsByTimeZone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    dateFormatsByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return dateFormatsByTimeZone.get(timeZone);
}

/** Bypasses the format cache, which every spelling of a zone's name would otherwise grow. */
export function isTimeZone(value) {
  try {
    return (
      typeof value === 'string' && Boolean(new Intl.DateTimeFormat('en-US', { timeZone: value }))
    );
  } catch {
    return false;
  }
}

/** Returns whether `value` is an existing `YYYY-MM-DD` date in the years 1900 to 2199. */
export function isCalendarDate(value) {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) return false;
  return !Number.isNaN(Date.parse(value)) && addDays(value, 0) === value;
}

/**
 * Returns the `YYYY-MM-DD` date of `instant` in an IANA time zone.
 * @param {string|number|Date} instant
 * @param {string} timeZone
 */
export function getLocalDate(instant, timeZone) {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `toDate - fromDate` in days: negative when `toDate` is the earlier date. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
