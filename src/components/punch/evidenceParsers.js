import { assertEvidenceComplete, DomainError, EVIDENCE_FIELDS } from '@keyturn/domain';

function parseReasonCode(reasonCode, _field, { photoUris }) {
  if (!reasonCode && photoUris.length === 0) {
    throw new DomainError('evidence_required', 'Both reasonCode and photoUris are empty');
  }
  return reasonCode;
}

function parseNote(value, field, { photoUris, reasonCode }) {
  const note = EVIDENCE_FIELDS.note(value, field);
  const isReason = photoUris.length === 0 && reasonCode !== '';
  if (isReason) assertEvidenceComplete({ type: 'reason', reasonCode, note });
  return note;
}

function parsePhotoUris(photoUris) {
  if (photoUris.length === 0) throw new DomainError('photo_missing', 'photoUris is empty');
  return photoUris;
}

/** The Evidence sheet of an open item needs a photo or a reason. */
export const COMPLETION_PARSERS = { reasonCode: parseReasonCode, note: parseNote };

/** The Evidence sheet of a done item needs a photo. */
export const EXTRA_PHOTO_PARSERS = { photoUris: parsePhotoUris, note: EVIDENCE_FIELDS.note };
