import { hash } from 'node:crypto';
import { combineChanges, DomainError, HOUR_MS } from '@keyturn/domain';
import { listTasks } from './actions.js';
import { INJECTED_ERROR } from './createSimulation.js';
import { listForbiddenRows } from './listForbiddenRows.js';

/** The mutations that close, reopen and reassign a turn while other devices work on it. */
const MANAGER_TYPES = [
  'cancelTurn',
  'restoreTurn',
  'reopenPunchItem',
  'updateTurn',
  'assignVendor',
  'removeVendorAssignment',
  'decideExtension',
];

/** Returns a function that makes a repeatable series of choices. Row order does not affect them. */
function createPicker(seed) {
  let choiceCount = 0;
  const getSortKey = (value) => value?.name ?? value?.id ?? value?.turn?.id ?? '';
  return (values) => {
    choiceCount += 1;
    const number = hash('sha1', `${seed}/${choiceCount}`, 'buffer').readUInt32BE();
    const sortedValues = values.toSorted((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
    return sortedValues[number % values.length];
  };
}

/** Submits one task that the device accepts, if there is one. Returns its recorded actions. */
async function submitTask(simulation, device, pick, { types, isUndoable } = {}) {
  const { createId } = simulation;
  const opensTurn = Boolean(types) || pick([true, true, true, false]);
  const turnState = opensTurn ? pick(device.listTurnStates()) : undefined;
  const view = { workspaceState: device.getWorkspaceState(), turnState, pick, createId };
  const tasks = new Set(listTasks(view).filter(([{ type }]) => !types || types.includes(type)));

  while (tasks.size > 0) {
    const task = pick([...tasks]);
    tasks.delete(task);
    const actions = task.map((action) => ({
      ...action,
      args: { ...action.args, actionId: createId() },
    }));
    try {
      await device.engine.submitActions(actions, { isUndoable });
    } catch (error) {
      if (error instanceof DomainError) continue;
      throw error;
    }
    const recordedActions = actions.map((action) => ({ ...action, device, isUndone: false }));
    simulation.actions.push(...recordedActions);
    return recordedActions;
  }
  return [];
}

/** After a complete pull, the device must hold nothing outside its member's current scope. */
function recordForbiddenState(simulation, device) {
  const { workspaceState, turnStatesById } = device.engine.getState().confirmedState;
  const rows = combineChanges(
    { ...workspaceState, turns: [], vendorAssignments: [] },
    ...[...turnStatesById.values()].map(({ turn, ...childRows }) => ({
      turns: [turn],
      ...childRows,
    })),
  );
  const member = simulation.currentMembersById.get(device.member.id);
  simulation.forbiddenRows.push(...listForbiddenRows(member, rows));
}

function listFieldDevices({ devices, officeDevice }) {
  return devices.filter((device) => device !== officeDevice);
}

export async function syncDevice(simulation, device, { networkEvents = [] } = {}) {
  // A device runs one cycle at a time, so only a scope change can concern the syncing device itself.
  const listCandidates = ({ kind }) =>
    kind === 'changeScope'
      ? [device]
      : listFieldDevices(simulation).filter((other) => other !== device);
  device.networkEvents = networkEvents.map((event) =>
    event.kind ? () => runStep(simulation, event, listCandidates(event)) : event,
  );
  try {
    await device.engine.runSyncCycle();
    recordForbiddenState(simulation, device);
    await device.engine.uploadPhotos();
  } catch (error) {
    if (error !== INJECTED_ERROR) throw error;
  }
  device.networkEvents = [];
}

function listScopes({ property, otherProperty, vendor, otherVendor }) {
  return [
    { role: 'Tech', propertyIds: [property.id] },
    { role: 'Tech', propertyIds: [otherProperty.id] },
    { role: 'Tech', propertyIds: [property.id, otherProperty.id] },
    { role: 'RM', propertyIds: [otherProperty.id] },
    { role: 'SM' },
    { role: 'Vendor', vendorId: vendor.id },
    { role: 'Vendor', vendorId: otherVendor.id },
  ].map((scope) => ({ propertyIds: [], vendorId: null, ...scope }));
}

const STEP_HANDLERS = {
  sync: syncDevice,
  restart: (_simulation, device) => device.restart(),

  async work(simulation, device, { seed, taskCount }) {
    const pick = createPicker(seed);
    for (let count = 0; count < taskCount; count += 1) await submitTask(simulation, device, pick);
  },

  async workOnline(simulation, device, { seed }) {
    await submitTask(simulation, device, createPicker(seed));
    await syncDevice(simulation, device);
  },

  async manageTurn(simulation, _device, { seed }) {
    const { officeDevice } = simulation;
    await submitTask(simulation, officeDevice, createPicker(seed), { types: MANAGER_TYPES });
    await syncDevice(simulation, officeDevice);
  },

  async undo(simulation, device, { seed }) {
    const actions = await submitTask(simulation, device, createPicker(seed), { isUndoable: true });
    if (actions.length === 0) return;
    await syncDevice(simulation, device);
    await device.engine.undoActions(device.engine.getState().undoableId);
    for (const action of actions) action.isUndone = true;
  },

  async changeScope({ team, currentMembersById }, device, { scopeIndex }) {
    if (device.member.role === 'PM') return;
    const scopes = listScopes(team);
    const scope = scopes[scopeIndex % scopes.length];
    await team.updateMember(device, scope);
    currentMembersById.set(device.member.id, { ...device.member, ...scope });
  },

  retryRejected: (_simulation, device) =>
    device.engine.retryRejected(device.listOutbox().map(({ id }) => id)),

  skewClock(_simulation, device, { hours }) {
    device.clockOffsetMs = hours * HOUR_MS;
  },

  async install(simulation, device, step) {
    await syncDevice(simulation, await simulation.addDevice(simulation.getClient(device)), step);
  },

  async loadSummaries(simulation, device) {
    await syncDevice(simulation, device);
    for (const { turn } of device.listTurnStates()) {
      if (turn.isSummary) await device.engine.loadTurn(turn.id);
    }
  },
};

/** Runs one step of a schedule on the one of `devices` that it selects. */
export function runStep(simulation, step, devices = listFieldDevices(simulation)) {
  return STEP_HANDLERS[step.kind](simulation, devices[step.deviceIndex % devices.length], step);
}
