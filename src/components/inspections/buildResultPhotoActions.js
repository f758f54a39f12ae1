import { createId } from '../../services/createId';

/** Returns the actions that add the JPEG files `photoUris` to an inspection result. */
export function buildResultPhotoActions({ turnId, resultId, photoUris }) {
  return photoUris.map((photoUri) => ({
    type: 'addInspectionPhoto',
    args: { turnId, resultId, evidence: { id: createId(), type: 'photo' } },
    photoUri,
  }));
}
