import { isTimeZone } from '@keyturn/domain';
import { getCalendars } from 'expo-localization';

const FALLBACK_TIME_ZONE = 'America/New_York';

// Hermes cannot list the time zones that it supports.
const NAME_KEYS_BY_TIME_ZONE = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'puertoRico',
  'America/Halifax': 'atlantic',
  'America/St_Johns': 'newfoundland',
  'America/Regina': 'saskatchewan',
  'America/Mexico_City': 'mexico',
};

export function getDeviceTimeZone() {
  const [{ timeZone }] = getCalendars();
  return isTimeZone(timeZone) ? timeZone : FALLBACK_TIME_ZONE;
}

/** Returns the North American time zones, followed by the device's and `currentTimeZone` if they are others. */
export function listTimeZones(currentTimeZone) {
  return [
    ...new Set([...Object.keys(NAME_KEYS_BY_TIME_ZONE), getDeviceTimeZone(), currentTimeZone]),
  ];
}

/** Returns "Central Time" for `America/Chicago`, and "Sao Paulo Time" for an unlisted zone. */
export function describeTimeZone(t, timeZone) {
  const city = timeZone.split('/').pop().replace(/_/g, ' ');
  return t(`properties:timeZones.${NAME_KEYS_BY_TIME_ZONE[timeZone] ?? 'unlisted'}`, { city });
}
