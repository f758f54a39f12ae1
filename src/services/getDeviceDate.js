import dayjs from 'dayjs';

/** Returns the `YYYY-MM-DD` date of an instant in the device's time zone. A `YYYY-MM-DD` date is unchanged. */
export function getDeviceDate(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}
