import {
  buildCompletionArgs,
  buildPhotoEvidence,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import sharp from 'sharp';

/** Returns a sharp pipeline that holds a plain grey image. */
export function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

export const SMALL_JPEG = await createImage(16, 8).jpeg().toBuffer();

/** Returns the phone action that attaches a photo to the photo-required item of `turn`. */
export function buildPhotoAction(turn, type = 'completePunchItem') {
  const args = buildCompletionArgs(turn, 1, { evidence: buildPhotoEvidence() });
  return { type, args, photoUri: 'file:///cache/camera.jpg' };
}

export function uploadPhoto(client, evidenceId, bytes = SMALL_JPEG) {
  return client.request.post(`/evidence/${evidenceId}/photo`).attach('photo', bytes, 'photo.jpg');
}
