import { hash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores photos as files under `mediaDirectory`, in one directory per workspace. */
export function createMediaStore(mediaDirectory) {
  /**
   * The file name is a hash because ids are case-sensitive and some file systems are not.
   * @param {{workspaceId: string, evidenceId: string, size: 'full'|'thumbnail'}} photo
   */
  function getPhotoPath({ workspaceId, evidenceId, size }) {
    return path.resolve(mediaDirectory, workspaceId, `${hash('sha256', evidenceId)}.${size}.jpg`);
  }

  /** Writes the file atomically, and resolves once its bytes are flushed to disk. */
  async function savePhoto(photo, bytes) {
    const photoPath = getPhotoPath(photo);
    const temporaryPath = `${photoPath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(photoPath), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, photoPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  function deleteWorkspacePhotos(workspaceId) {
    return rm(path.resolve(mediaDirectory, workspaceId), { recursive: true, force: true });
  }

  return { getPhotoPath, savePhoto, deleteWorkspacePhotos };
}
