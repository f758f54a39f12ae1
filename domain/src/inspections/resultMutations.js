import { applyFieldEdits } from '../core/fieldEdits.js';
import { getRow, INSPECTION_RESULTS, schema } from '../core/index.js';
import { createEvidence, EVIDENCE_FIELDS } from '../punch/evidence.js';
import { getEditableDraft } from './drafts.js';
import { canBulkPass, listResults } from './index.js';

function getEditableResult(turnState, resultId, context) {
  const result = getRow(turnState, 'inspectionResults', resultId);
  getEditableDraft(turnState, result.inspectionId, context);
  return result;
}

function updateInspectionResult(turnState, { resultId, fields }, context) {
  const result = getEditableResult(turnState, resultId, context);
  return { inspectionResults: [applyFieldEdits(result, fields, context).row] };
}

/** Passes those of `resultIds` that are still unset and need no photo. */
function passInspectionResults(turnState, { inspectionId, resultIds }, context) {
  const inspection = getEditableDraft(turnState, inspectionId, context);
  return {
    inspectionResults: listResults(turnState, inspection.id)
      .filter((result) => resultIds.includes(result.id) && canBulkPass(result))
      // No field write is recorded, so an explicit result from another device always wins.
      .map((result) => ({ ...result, result: 'pass' })),
  };
}

function addInspectionPhoto(turnState, { resultId, evidence }, context) {
  const result = getEditableResult(turnState, resultId, context);
  return { evidence: [createEvidence(turnState, result.id, evidence, context)] };
}

function removeInspectionPhoto(turnState, { evidenceId }, context) {
  const evidence = getRow(turnState, 'evidence', evidenceId);
  getEditableResult(turnState, evidence.itemId, context);
  return { evidence: [{ ...evidence, deleted: true }] };
}

export const inspectionResultMutations = {
  updateInspectionResult: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: {
      turnId: schema.id,
      resultId: schema.id,
      fields: schema.partial({
        result: schema.oneOf(INSPECTION_RESULTS),
        note: schema.optionalNote,
      }),
    },
    apply: updateInspectionResult,
  },
  passInspectionResults: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: { turnId: schema.id, inspectionId: schema.id, resultIds: schema.array(schema.id) },
    apply: passInspectionResults,
  },
  addInspectionPhoto: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: {
      turnId: schema.id,
      resultId: schema.id,
      evidence: schema.object({ ...EVIDENCE_FIELDS, type: schema.oneOf(['photo']) }),
    },
    apply: addInspectionPhoto,
  },
  removeInspectionPhoto: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: { turnId: schema.id, evidenceId: schema.id },
    apply: removeInspectionPhoto,
  },
};
