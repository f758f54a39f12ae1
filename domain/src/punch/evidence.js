import {
  assertNewIds,
  DomainError,
  EVIDENCE_TYPES,
  LIMITS,
  REASON_CODES,
  schema,
} from '../core/index.js';

export const EVIDENCE_FIELDS = {
  id: schema.newId,
  type: schema.oneOf(EVIDENCE_TYPES),
  reasonCode: schema.optional(schema.oneOf(REASON_CODES)),
  note: schema.optionalNote,
};

/** Throws unless evidence of type `reason` has a reason code, and a note when that code is `other`. */
export function assertEvidenceComplete({ type, reasonCode, note }) {
  if (type !== 'reason') return;
  schema.oneOf(REASON_CODES)(reasonCode, 'reasonCode');
  const limit = LIMITS.otherReasonMinLength;
  if (reasonCode === 'other' && note.length < limit) {
    throw new DomainError(
      'reason_note_too_short',
      `Reason "other" requires a note of ${limit} characters, found ${note.length}`,
      { field: 'note', limit },
    );
  }
}

/** Returns an Evidence row for `itemId`, which names a punch item or an inspection result. */
export function createEvidence(turnState, itemId, fields, { actor, occurredAt }) {
  assertNewIds(turnState.evidence, [fields]);
  assertEvidenceComplete(fields);
  const isPhoto = fields.type === 'photo';
  return {
    ...fields,
    turnId: turnState.turn.id,
    itemId,
    reasonCode: isPhoto ? null : fields.reasonCode,
    photoPath: null,
    uploadState: isPhoto ? 'local' : null,
    createdBy: actor.id,
    createdAt: occurredAt,
    deleted: false,
  };
}

/** Returns the evidence of a punch item or an inspection result, oldest first. */
export function listItemEvidence({ evidence }, itemId) {
  return evidence
    .filter((row) => row.itemId === itemId && !row.deleted)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
