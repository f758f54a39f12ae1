import { schema } from '../core/index.js';
import { updateTurn } from '../turns/mutations.js';
import { isReadyDateExtended } from './fields.js';

function importTurnDates(turnState, { fields, reason }, context) {
  const { turn } = turnState;
  const { readyDate, ...otherFields } = fields;
  const acceptedFields = readyDate && isReadyDateExtended(turnState) ? otherFields : fields;
  if (Object.keys(acceptedFields).length === 0) return {};

  const changes = updateTurn(turnState, { fields: acceptedFields, reason }, context);
  const [editedTurn] = changes.turns;
  if (turn.phase !== 'notStarted' || editedTurn.readyDate === turn.readyDate) return changes;
  // Until work starts, the ready date is a placeholder that the on-time rate must not be held to.
  return { ...changes, turns: [{ ...editedTurn, originalReadyDate: editedTurn.readyDate }] };
}

export const importMutations = {
  importTurnDates: {
    scope: 'turn',
    permission: 'editTurn',
    args: {
      turnId: schema.id,
      fields: schema.partial({
        moveOutDate: schema.date,
        readyDate: schema.date,
        moveInDate: schema.date,
      }),
      reason: schema.note,
    },
    apply: importTurnDates,
  },
};
