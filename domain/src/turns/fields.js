import { DomainError, schema } from '../core/index.js';

export const TURN_FIELDS = {
  unit: schema.name,
  moveOutDate: schema.date,
  readyDate: schema.date,
  moveInDate: schema.optional(schema.date),
  techId: schema.optional(schema.id),
  accessNote: schema.optionalNote,
};

export function assertDateOrder({ moveOutDate, readyDate }) {
  if (readyDate < moveOutDate) {
    throw new DomainError(
      'ready_before_move_out',
      `readyDate ${readyDate} is before moveOutDate ${moveOutDate}`,
      { field: 'readyDate' },
    );
  }
}

/** Returns the members who can be the tech of a turn at the property. */
export function listAssignableTechs({ members }, propertyId) {
  return members.filter(
    (member) => member.active && member.role === 'Tech' && member.propertyIds.includes(propertyId),
  );
}
