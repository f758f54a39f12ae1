import { getCalendars } from 'expo-localization';
import { createI18n } from '../../i18n/createI18n';
import { describeTimeZone, getDeviceTimeZone, listTimeZones } from './timeZones';

describe('time zones', () => {
  it('falls back to Eastern Time when the device reports no time zone', () => {
    getCalendars.mockReturnValueOnce([{ timeZone: null }]);

    expect(getDeviceTimeZone()).toBe('America/New_York');
  });

  it('offers a device time zone from outside North America', () => {
    getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Madrid' }]);

    expect(listTimeZones('America/Chicago')).toContain('Europe/Madrid');
  });

  it('names an unlisted time zone after its city', () => {
    expect(describeTimeZone(createI18n('en').t, 'America/Sao_Paulo')).toBe('Sao Paulo Time');
  });
});
