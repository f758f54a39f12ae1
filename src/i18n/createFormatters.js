import { countDaysBetween } from '@keyturn/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { getDeviceDate } from '../services/getDeviceDate';

const RELATIVE_DAY_KEYS = { '-1': 'common:yesterday', 0: 'common:today', 1: 'common:tomorrow' };

/**
 * Returns formatters that take a `YYYY-MM-DD` date or an ISO instant. An instant is shown in the
 * device's time zone; a date never shifts. The year appears when it is not the current one.
 * @param {{t: import('i18next').TFunction, language: string, today: string}} options
 */
export function createFormatters({ t, language, today }) {
  function formatWithPattern(value, patternName) {
    return dayjs(value)
      .locale(language)
      .format(t(`common:dateFormats.${patternName}`));
  }

  function formatDate(value) {
    return formatWithPattern(value, dayjs(value).isSame(today, 'year') ? 'date' : 'dateWithYear');
  }

  function formatWeekdayDate(value) {
    return formatWithPattern(
      value,
      dayjs(value).isSame(today, 'year') ? 'weekdayDate' : 'dateWithYear',
    );
  }

  function findRelativeDay(value) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, getDeviceDate(value))];
    return key && t(key);
  }

  const formatTime = (instant) => formatWithPattern(instant, 'time');

  return {
    /** "Jan 14" */
    formatDate,
    /** "Jan 14, 2027" */
    formatDateWithYear: (value) => formatWithPattern(value, 'dateWithYear'),
    /** "Thu, Jan 14" */
    formatWeekdayDate,
    /** "Today", "Yesterday", "Tomorrow" or "Thu, Jan 14" */
    formatRelativeDay: (value) => findRelativeDay(value) ?? formatWeekdayDate(value),
    /** "9:38 AM" */
    formatTime,
    /** "9:38 AM" today, otherwise "Yesterday, 9:38 AM" or "Jan 14, 9:38 AM" */
    formatDateTime(instant) {
      if (dayjs(instant).isSame(today, 'day')) return formatTime(instant);
      return `${findRelativeDay(instant) ?? formatDate(instant)}, ${formatTime(instant)}`;
    },
    /** "Kitchen, Bathroom and Entry". Hermes has no Intl.ListFormat. */
    formatList(items) {
      if (items.length < 2) return items.join('');
      return t('common:listEnd', {
        items: items.slice(0, -1).join(', '),
        lastItem: items[items.length - 1],
      });
    },
  };
}
