import { getDaysToReady, getLocalDate } from '@keyturn/domain';
import { afterEach, expect, it, vi } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { openSyncedDevice } from '../support/openDevice.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

afterEach(() => vi.unstubAllEnvs());

// Daylight saving time ends at the property on 2026-11-01.
it.each([
  ['Pacific/Honolulu', 600],
  ['Asia/Tokyo', -540],
])('shows the same ready date and days to ready in %s', async (timeZone, offsetMinutes) => {
  vi.stubEnv('TZ', timeZone);
  expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
  const team = await createSyncTeam(server);
  const { id } = await team.createTurn({ moveOutDate: '2026-10-25', readyDate: '2026-11-01' });

  const device = await openSyncedDevice(server, team.tech);

  const { turn } = device.getTurnState(id);
  const countDaysAt = (instant) =>
    getDaysToReady(turn, getLocalDate(instant, team.property.timeZone));
  expect(turn.readyDate).toBe('2026-11-01');
  expect(['2026-10-30T03:00:00Z', '2026-11-03T06:30:00Z'].map(countDaysAt)).toEqual([3, -2]);
});
