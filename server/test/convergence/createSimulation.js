import { createUnreachableError } from '../../../src/services/api/ApiError.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { openDevice } from '../support/openDevice.js';
import { buildNewTurn } from './actions.js';
import { listForbiddenRows } from './listForbiddenRows.js';

export const INJECTED_ERROR = createUnreachableError('The simulated network lost a message');

function createInitialTurns(
  { manager, property, otherProperty, tech, vendor, otherVendor },
  createId,
) {
  const turns = [
    buildNewTurn(createId, { propertyId: property.id, techId: tech.member.id }),
    buildNewTurn(createId, { propertyId: property.id }),
    buildNewTurn(createId, { propertyId: otherProperty.id }),
  ];
  const assignments = [
    { turnId: turns[0].id, vendorId: vendor.id },
    { turnId: turns[0].id, vendorId: otherVendor.id },
    { turnId: turns[2].id, vendorId: vendor.id },
  ];
  return manager.pushMutations([
    ...turns.map((args) => ({ id: createId(), type: 'createTurn', args })),
    ...assignments.map((ids) => ({
      id: createId(),
      type: 'assignVendor',
      args: { id: createId(), trade: 'paint', ...ids },
    })),
  ]);
}

/**
 * Creates a workspace with one synced device for each member, and records what crosses the network.
 * @param {object} server
 * @param {string} secondApiUrl Receives every third request of the devices.
 */
export async function createSimulation(server, secondApiUrl) {
  const team = await createSyncTeam(server);
  const { manager, serviceManager, tech, otherTech, vendorMember, regionalManager } = team;
  const clients = [manager, serviceManager, tech, otherTech, vendorMember, regionalManager];
  let requestCount = 0;
  let idCount = 0;
  // Ids sort in order of creation, so a seed selects the same rows in every run.
  const createId = () => `id-${team.workspaceId}-${String((idCount += 1)).padStart(6, '0')}`;

  const simulation = {
    team,
    createId,
    /** Each device also has `networkEvents`: functions and faults to apply to its next requests. */
    devices: [],
    /** A second device of the PM, whose network never fails. */
    officeDevice: null,
    /** Each submitted action, with its `device` and `isUndone`. `args.actionId` identifies it across retries. */
    actions: [],
    /** One `{actionId, mutationId, status}` for each result that the server sent, received or not. */
    results: [],
    forbiddenRows: [],
    currentMembersById: new Map(clients.map(({ member }) => [member.id, member])),
    getClient: (device) => clients.find(({ member }) => member.id === device.member.id),
    addDevice,
  };

  function recordResponse(device, config, body) {
    const member = simulation.currentMembersById.get(device.member.id);
    if (body.changes) simulation.forbiddenRows.push(...listForbiddenRows(member, body.changes));
    for (const [index, { id, status }] of (body.results ?? []).entries()) {
      const { actionId } = config.data.mutations[index].args;
      simulation.results.push({ actionId, mutationId: id, status });
    }
  }

  async function addDevice(client) {
    const device = await openDevice(server, client, { createId });
    device.networkEvents = [];
    device.interceptRequest = async (config, sendRequest) => {
      const event = device.networkEvents.shift();
      if (typeof event === 'function') await event();
      if (event === 'loseRequest') throw INJECTED_ERROR;
      requestCount += 1;
      const baseURL = requestCount % 3 === 0 ? secondApiUrl : server.url;
      const body = await sendRequest({ ...config, baseURL });
      recordResponse(device, config, body);
      if (event === 'loseResponse') throw INJECTED_ERROR;
      return body;
    };
    simulation.devices.push(device);
    return device;
  }

  await createInitialTurns(team, createId);
  for (const client of clients) await addDevice(client);
  simulation.officeDevice = await addDevice(manager);
  await Promise.all(simulation.devices.map((device) => device.sync()));
  return simulation;
}
