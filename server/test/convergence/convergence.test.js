import { once } from 'node:events';
import { combineChanges } from '@keyturn/domain';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { createApp } from '../../src/createApp.js';
import { createTurnCache } from '../../src/sync/createTurnCache.js';
import { expectConverged } from '../support/expectConverged.js';
import { pullAllPages, readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';
import { createSimulation } from './createSimulation.js';
import { runStep, syncDevice } from './runStep.js';
import { scheduleArbitrary } from './schedules.js';

const SCHEDULE_COUNT = Number(process.env.CONVERGENCE_SCHEDULES ?? 12);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 10_000;
const SHRINK_TIMEOUT_MS = 30_000;

const server = useTestServer({ environment: { SYNC_PAGE_SIZE: '1' } });
let secondApiUrl;

// A second API with a turn cache of its own, like another process on the same database.
beforeAll(async () => {
  const app = createApp({ ...server.services, turnCache: createTurnCache() });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  secondApiUrl = `http://127.0.0.1:${httpServer.address().port}`;
  return () => httpServer.close();
});

function hasUnsentWork(device) {
  return [...device.listOutbox(), ...device.listUploads()].some(({ status }) =>
    ['queued', 'acknowledged'].includes(status),
  );
}

/** Sends all work over a reliable network, then lets each device pull and restart. */
async function settleDevices(simulation) {
  // A reset queues acknowledged work again, which the second round sends.
  for (let round = 0; round < 2; round += 1) {
    for (const device of simulation.devices.filter(hasUnsentWork))
      await syncDevice(simulation, device);
  }
  await Promise.all(simulation.devices.map((device) => syncDevice(simulation, device)));
  await Promise.all(simulation.devices.map((device) => device.restart()));
}

async function readAllRows(manager) {
  const { changes } = await pullAllPages(manager);
  const summaries = changes.turns.filter(({ isSummary }) => isSummary);
  const closedTurnRows = await Promise.all(summaries.map(({ id }) => readTurnRows(manager, id)));
  return Object.values(combineChanges(changes, ...closedTurnRows))
    .flat()
    .filter((row) => !row.isSummary);
}

function isExpectedOnServer({ device, args, isUndone }) {
  const isRejected = device
    .listOutbox()
    .some((entry) => entry.args.actionId === args.actionId && entry.status === 'rejected');
  return !isUndone && !isRejected;
}

function expectAppliedOnceOrListed(action, results, rows) {
  const { type, args } = action;
  const expectedCount = isExpectedOnServer(action) ? 1 : 0;
  const appliedIds = results
    .filter(({ actionId, status }) => actionId === args.actionId && status === 'applied')
    .map(({ mutationId }) => mutationId);
  expect(new Set(appliedIds).size, `applied mutations of a ${type} action`).toBe(expectedCount);

  const marker = args.id ?? args.evidence?.id ?? args.text;
  if (!marker) return;
  const createdRows = rows.filter((row) => row.id === marker || row.payload?.text === marker);
  expect(createdRows, `rows created by a ${type} action`).toHaveLength(expectedCount);
}

async function expectNoLostWork({ team, actions, results, devices }) {
  expect(devices.filter(hasUnsentWork), 'devices with unsent work').toHaveLength(0);
  const rows = await readAllRows(team.manager);
  for (const action of actions) expectAppliedOnceOrListed(action, results, rows);

  for (const { args } of actions.filter(
    (action) => action.photoUri && isExpectedOnServer(action),
  )) {
    await team.manager.request.get(`/media/${args.evidence.id}`).expect(200);
  }
}

async function runSchedule(steps) {
  const simulation = await createSimulation(server, secondApiUrl);
  const { devices, getClient } = simulation;

  for (const step of steps) await runStep(simulation, step);
  await settleDevices(simulation);
  // The devices received cached turns; the expected rows must come from PostgreSQL.
  server.services.turnCache.clearTurns();

  expect(simulation.forbiddenRows, 'forbidden rows').toEqual([]);
  await Promise.all(devices.map((device) => expectConverged(device, getClient(device))));
  await expectNoLostWork(simulation);
  await Promise.all(devices.map((device) => device.uninstall()));
}

/** Wraps a predicate so that fast-check stops shrinking `SHRINK_TIMEOUT_MS` after the first failure. */
function limitShrinking(predicate) {
  let deadline = Infinity;
  return async (value) => {
    fc.pre(Date.now() < deadline);
    try {
      await predicate(value);
    } catch (error) {
      deadline = Math.min(deadline, Date.now() + SHRINK_TIMEOUT_MS);
      throw error;
    }
  };
}

it(
  'converges on every device, loses no work and reveals no forbidden row under random faults',
  { timeout: SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS + SHRINK_TIMEOUT_MS },
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, limitShrinking(runSchedule)), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    }),
);
