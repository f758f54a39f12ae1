import { CanceledError } from 'axios';
import { createTeam } from '../../../dev/testing/createTeam';
import {
  buildCommentAction,
  buildPhotoAction,
  isPull,
  isPush,
  isUpload,
  openSyncedPhone,
} from '../../../dev/testing/openTestPhone';
import { startSyncScheduler } from './startSyncScheduler';

let team;
let turn;
let phone;
let sync;
let onResult;

const advanceTime = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const countRequests = (predicate) => phone.requests.filter(predicate).length;

/** Fails the matching requests for `seconds`, and returns the second at which each one was sent. */
async function recordFailedRequests(predicate, seconds) {
  const startTime = Date.now();
  const requestSeconds = [];
  phone.interceptRequests(predicate, () => {
    requestSeconds.push((Date.now() - startTime) / 1000);
    return { status: 503, data: 'Service Unavailable' };
  });
  await advanceTime(seconds * 1000);
  phone.restoreNetwork();
  return requestSeconds;
}

function hangRequests() {
  phone.handleRequest = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new CanceledError())),
    );
}

beforeEach(async () => {
  team = createTeam();
  turn = team.createTurn();
  phone = await openSyncedPhone(team.server, team.tech);
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  onResult = jest.fn();
  sync = startSyncScheduler(phone.engine, onResult);
  await advanceTime(0);
  phone.requests = [];
});

afterEach(async () => {
  await sync.stop();
  Math.random.mockRestore();
  jest.useRealTimers();
});

describe('polling', () => {
  it('pulls every 5 seconds', async () => {
    await advanceTime(19_999);

    expect(countRequests(isPull)).toBe(3);
  });

  it('backs off after failures, up to a maximum delay', async () => {
    expect(await recordFailedRequests(isPull, 100)).toEqual([5, 6, 8, 12, 20, 36, 66, 96]);
    expect(onResult).toHaveBeenLastCalledWith('unreachable');
  });

  it('adds jitter to the backoff', async () => {
    Math.random.mockReturnValue(0.5);

    expect(await recordFailedRequests(isPull, 10)).toEqual([5, 6.5, 9.5]);
  });

  it('returns to its interval after a success', async () => {
    await recordFailedRequests(isPull, 100);
    await sync.syncNow();

    expect(onResult).toHaveBeenLastCalledWith(null);
    expect(await recordFailedRequests(isPull, 7)).toEqual([5, 6]);
  });

  it('sends queued work within one interval of a renewal', async () => {
    team.server.updateWorkspace({ subscriptionState: 'lapsed' });
    await sync.submitActions([buildCommentAction(turn)]);
    await advanceTime(100_000);

    team.server.updateWorkspace({ subscriptionState: 'active' });
    await advanceTime(5000);

    expect(phone.listOutbox()).toEqual([]);
  });

  it('ends with one last cycle in the background', async () => {
    sync.setForeground(false);

    await advanceTime(60_000);

    expect(countRequests(isPull)).toBe(1);
  });

  it('ends when the scheduler stops', async () => {
    await sync.stop();

    await advanceTime(60_000);

    expect(phone.requests).toEqual([]);
  });
});

it.each([
  ['an action', () => sync.submitActions([buildCommentAction(turn)])],
  ['a reconnect', () => sync.setConnected(true)],
  ['a return to the foreground', () => sync.setForeground(true)],
  ['a pull-to-refresh', () => sync.syncNow()],
])('skips the backoff after %s', async (_description, triggerSync) => {
  await recordFailedRequests(isPull, 100);

  await triggerSync();
  await advanceTime(0);

  expect(onResult).toHaveBeenLastCalledWith(null);
});

it('serves the requests that arrive during a cycle with one more cycle', async () => {
  await Promise.all([sync.syncNow(), sync.syncNow(), sync.syncNow(), sync.syncNow()]);

  expect(countRequests(isPull)).toBe(2);
});

describe('an undoable action', () => {
  const submitUndoable = (action = buildCommentAction(turn)) =>
    sync.submitActions([action], { isUndoable: true });

  it('is sent after 4 seconds', async () => {
    await submitUndoable();

    await advanceTime(3999);
    expect(countRequests(isPush)).toBe(0);
    await advanceTime(1);
    expect(countRequests(isPush)).toBe(1);
  });

  it('is never sent after Undo', async () => {
    await sync.undoActions(await submitUndoable());

    await advanceTime(60_000);

    expect(countRequests(isPush)).toBe(0);
  });

  it.each([
    ['the next action', () => submitUndoable()],
    ['leaving the app', () => sync.setForeground(false)],
  ])('is sent at once on %s', async (_description, endTimeout) => {
    await submitUndoable();

    await endTimeout();
    await advanceTime(0);

    expect(countRequests(isPush)).toBe(1);
  });

  it('keeps its own timeout when the previous one ends while it is being saved', async () => {
    await submitUndoable();
    await advanceTime(3900);
    phone.photoFiles.savePhoto = () => new Promise((resolve) => setTimeout(resolve, 200));

    const submission = submitUndoable(buildPhotoAction(turn));
    await advanceTime(1000);

    expect(await sync.undoActions(await submission)).toBe(true);
  });
});

describe('a request that hangs', () => {
  beforeEach(async () => {
    hangRequests();
    await sync.submitActions([buildCommentAction(turn)]);
  });

  it('is reported as offline after 15 seconds', async () => {
    await advanceTime(14_999);
    expect(onResult).toHaveBeenLastCalledWith(null);
    await advanceTime(1);
    expect(onResult).toHaveBeenLastCalledWith('unreachable');
  });

  it('ends when the device loses its connection', async () => {
    await advanceTime(1000);
    phone.restoreNetwork();
    team.server.setOnline(false);

    sync.setConnected(false);
    await advanceTime(0);

    expect(onResult).toHaveBeenLastCalledWith('unreachable');
  });

  it('is replaced on a pull-to-refresh', async () => {
    await advanceTime(15_000);
    phone.restoreNetwork();

    await sync.syncNow();

    expect(phone.listOutbox()).toEqual([]);
  });

  it('keeps a pull-to-refresh waiting for 15 seconds at most', async () => {
    const onRefreshEnd = jest.fn();
    sync.syncNow().then(onRefreshEnd);

    await advanceTime(15_000);

    expect(onRefreshEnd).toHaveBeenCalledTimes(1);
  });
});

describe('photo uploads', () => {
  it('back off while polling continues', async () => {
    await phone.engine.submitActions([buildPhotoAction(turn)]);

    expect(await recordFailedRequests(isUpload, 100)).toEqual([5, 10, 15, 20, 30, 50, 80]);
    expect(countRequests(isPull)).toBe(20);
  });

  it('do not hold up a later action', async () => {
    phone.interceptRequests(isUpload, async (config) => {
      await new Promise((resolve) => setTimeout(resolve, 30_000));
      return team.server.httpAdapter(config);
    });
    await sync.submitActions([buildPhotoAction(turn)]);
    await advanceTime(1000);

    await sync.submitActions([buildCommentAction(turn)]);
    await advanceTime(0);
    expect(phone.listOutbox()).toEqual([]);

    await advanceTime(29_000);
    expect(phone.listUploads()).toMatchObject([{ status: 'uploaded' }]);
  });
});
