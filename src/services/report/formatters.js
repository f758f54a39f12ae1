import { removeDiacritics } from '@keyturn/domain';

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };
const FILE_NAME_PART_LENGTH = 40;

/** Returns formatters that do not depend on the device: an instant is shown in `timeZone`. */
export function createReportFormatters(language, timeZone) {
  const locale = `${language}-US`;
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const instantFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    ...TIME_OPTIONS,
    timeZone,
  });
  return {
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatInstant: (instant) => instantFormat.format(new Date(instant)),
  };
}

function formatFileNamePart(text) {
  const words = removeDiacritics(text).match(/[a-z\d]+/gi) ?? [];
  return words.join('-').slice(0, FILE_NAME_PART_LENGTH);
}

/** Joins `parts` into an ASCII name that is valid in any file system and as an e-mail attachment. */
export function formatPdfFileName(parts) {
  return `${parts.map(formatFileNamePart).filter(Boolean).join('_')}.pdf`;
}
