import { hash as hashPassword } from '@node-rs/argon2';
import { writeWorkspace } from '../src/database/writeWorkspace.js';
import { listFieldNames } from '../src/sync/tables.js';

/**
 * Creates a user and adds them to a workspace without an invite. Returns the Member row.
 * @param {object} services
 * @param {{workspaceId: string, name: string, email: string, password: string, role: string, propertyIds?: string[], vendorId?: string}} fields
 */
export async function insertMember({ database, clock }, { password, ...memberFields }) {
  const { workspaceId, name, email } = memberFields;
  const passwordHash = await hashPassword(password);
  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    const [user] = await transaction('users')
      .insert({
        name,
        email,
        passwordHash,
        createdAt: clock.getNow(),
        emailVerifiedAt: clock.getNow(),
      })
      .returning('id');
    const [member] = await transaction('members')
      .insert({ ...memberFields, userId: user.id, version })
      .returning(listFieldNames('members'));
    return member;
  });
}
