import {
  buildAssignmentArgs,
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { issueSession } from '../../src/auth/sessions.js';
import { writeWorkspace } from '../../src/database/writeWorkspace.js';
import { createApiClient } from './createApiClient.js';
import { createEmail, createWorkspace } from './workspaces.js';

/** Adds members whose users have no password, because hashing one takes longer than most tests. */
async function addMembers(server, workspaceId, memberFields) {
  const { database, clock } = server.services;
  const members = await writeWorkspace(database, workspaceId, async (transaction, version) => {
    const createdAt = clock.getNow();
    const users = await transaction('users')
      .insert(memberFields.map(({ name }) => ({ name, email: createEmail(), createdAt })))
      .returning(['id as userId', 'email']);
    return transaction('members')
      .insert(
        memberFields.map((fields, index) => ({ ...fields, ...users[index], workspaceId, version })),
      )
      .returning(['id as memberId', 'userId']);
  });
  const sessions = await Promise.all(members.map((ids) => issueSession(server.services, ids)));
  return sessions.map((session) => createApiClient(server, session));
}

/**
 * Creates a workspace with two properties, two vendors and an API client for each role. The RM and
 * both Techs work at `property`; `vendorMember` belongs to `vendor`.
 */
export async function createSyncTeam(server) {
  const manager = await createWorkspace(server);
  const { workspaceId } = manager.member;
  const property = buildPropertyArgs();
  const otherProperty = buildPropertyArgs({ name: 'Maple Ridge' });
  const vendor = buildVendorArgs();
  const otherVendor = buildVendorArgs({ name: 'Spotless Cleaning', trade: 'cleaning' });
  await manager.pushMutations([
    ...[property, otherProperty].map((args) => ({ type: 'createProperty', args })),
    ...[vendor, otherVendor].map((args) => ({ type: 'createVendor', args })),
  ]);
  const [serviceManager, regionalManager, tech, otherTech, vendorMember] = await addMembers(
    server,
    workspaceId,
    [
      { role: 'SM', name: 'Marcus Bell' },
      { role: 'RM', name: 'Grace Kim', propertyIds: [property.id] },
      { role: 'Tech', name: 'Luis Ortega', propertyIds: [property.id] },
      { role: 'Tech', name: 'Dana Whitfield', propertyIds: [property.id] },
      { role: 'Vendor', name: 'Sam Reyes', vendorId: vendor.id },
    ],
  );

  return {
    workspaceId,
    property,
    otherProperty,
    vendor,
    otherVendor,
    manager,
    serviceManager,
    regionalManager,
    tech,
    otherTech,
    vendorMember,

    /** Creates a turn at `property` that is assigned to `tech`, and returns its arguments. */
    createTurn: (overrides) =>
      manager.applyMutation(
        'createTurn',
        buildTurnArgs({ propertyId: property.id, techId: tech.member.id, ...overrides }),
      ),

    /** Assigns `vendor` to `turn`, and returns the arguments that name the assignment. */
    async assignVendor(turn, overrides) {
      const args = buildAssignmentArgs({ turnId: turn.id, vendorId: vendor.id, ...overrides });
      await manager.applyMutation('assignVendor', args);
      return { turnId: turn.id, assignmentId: args.id };
    },

    updateMember: (client, fields) =>
      writeWorkspace(server.services.database, workspaceId, (transaction, version) =>
        transaction('members')
          .where({ id: client.member.id })
          .update({ ...fields, version }),
      ),

    updateWorkspace: (fields) =>
      writeWorkspace(server.services.database, workspaceId, (transaction, version) =>
        transaction('workspaces')
          .where({ id: workspaceId })
          .update({ ...fields, version }),
      ),
  };
}
