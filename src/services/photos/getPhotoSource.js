import { selectPhotoUpload } from '../../store/slices/outboxSelectors';
import { selectSession } from '../../store/slices/sessionSlice';

/**
 * Returns the expo-image source of a photo: the file on this phone, or else the server's copy.
 * @param {{store: object, photoFiles: object, apiUrl: string}} services
 * @param {{id: string, uploadState?: string}} evidence
 * @param {'full'|'thumbnail'} size A local file has the full size only.
 * @returns {Promise<{uri: string, headers?: object, cacheKey?: string}|null>} `null` until another
 *   phone has uploaded the photo.
 */
export async function getPhotoSource({ store, photoFiles, apiUrl }, evidence, size) {
  const state = store.getState();
  const upload = selectPhotoUpload(state, evidence.id);
  if (upload) return { uri: await photoFiles.getPhotoUri(upload.fileName) };
  if (evidence.uploadState !== 'uploaded') return null;

  const { accessToken, member } = selectSession(state);
  return {
    uri: `${apiUrl}/media/${evidence.id}?size=${size}`,
    headers: { Authorization: `Bearer ${accessToken}` },
    // The key omits the token, so the cached file survives a token refresh.
    cacheKey: `${member.id}.${evidence.id}.${size}`,
  };
}
