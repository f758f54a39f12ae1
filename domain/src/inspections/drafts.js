import { assertCanWorkOnTurn } from '../access/index.js';
import { DomainError, getRow } from '../core/index.js';

/** Returns the inspection, or throws unless it is a draft that the actor may edit. */
export function getEditableDraft(turnState, inspectionId, context) {
  assertCanWorkOnTurn(turnState.turn, context);
  const inspection = getRow(turnState, 'inspections', inspectionId);
  if (inspection.deleted) {
    throw new DomainError('inspection_discarded', `Inspection ${inspectionId} is discarded`);
  }
  if (inspection.state === 'finished') {
    throw new DomainError('inspection_finished', `Inspection ${inspectionId} is finished`);
  }
  return inspection;
}
