import {
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders';
import { createMemoryServer } from '../memoryServer/createMemoryServer';

/** Returns an in-memory server with one property, one vendor and a member of each role. */
export function createTeam() {
  const server = createMemoryServer();
  const manager = server.addMember({ role: 'PM', name: 'Priya Shah' });
  const property = server.applyMutation(manager, 'createProperty', buildPropertyArgs());
  const vendor = server.applyMutation(manager, 'createVendor', buildVendorArgs());
  const tech = server.addMember({ role: 'Tech', name: 'Luis Ortega', propertyIds: [property.id] });

  return {
    server,
    property,
    vendor,
    manager,
    tech,
    serviceManager: server.addMember({ role: 'SM', name: 'Marcus Bell' }),
    regionalManager: server.addMember({
      role: 'RM',
      name: 'Grace Kim',
      propertyIds: [property.id],
    }),
    vendorMember: server.addMember({ role: 'Vendor', name: 'Sam Reyes', vendorId: vendor.id }),
    /** Creates a turn that is assigned to `tech`, and returns its arguments. */
    createTurn: (overrides) =>
      server.applyMutation(
        manager,
        'createTurn',
        buildTurnArgs({ propertyId: property.id, techId: tech.id, ...overrides }),
      ),
  };
}
