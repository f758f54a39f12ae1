import { readFile } from 'node:fs/promises';
import { canSeeProperty } from '@keyturn/domain';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { ApiError } from '../http/ApiError.js';
import { encodePhoto } from './encodePhoto.js';

/** Evidence that fails `isAccessible` is reported as missing, which reveals nothing about it. */
async function getPhotoEvidence(database, { workspaceId, evidenceId }, isAccessible) {
  const evidence = await database('evidence')
    .join('turns', { 'turns.workspaceId': 'evidence.workspaceId', 'turns.id': 'evidence.turnId' })
    .where({ 'evidence.workspaceId': workspaceId, 'evidence.id': evidenceId, type: 'photo' })
    .first('turnId', 'propertyId', 'uploadState', 'evidence.createdBy');
  if (!evidence || !isAccessible(evidence))
    throw new ApiError('not_found', `No photo evidence with id ${evidenceId}`);
  return evidence;
}

/** Stores the photo of evidence that `member` created, whatever their scope is by now. A repeat changes nothing. */
export async function storePhoto({ database, mediaStore }, member, evidenceId, bytes) {
  const { workspaceId } = member;
  const evidence = await getPhotoEvidence(
    database,
    { workspaceId, evidenceId },
    ({ createdBy }) => createdBy === member.id,
  );
  if (evidence.uploadState === 'uploaded') return;

  const files = Object.entries(await encodePhoto(bytes));
  await Promise.all(
    files.map(([size, encodedBytes]) =>
      mediaStore.savePhoto({ workspaceId, evidenceId, size }, encodedBytes),
    ),
  );

  await writeWorkspace(database, workspaceId, async (transaction, version) => {
    await transaction('evidence')
      .where({ workspaceId, id: evidenceId })
      .update({ uploadState: 'uploaded', photoPath: `/media/${evidenceId}`, version });
    await transaction('turns').where({ workspaceId, id: evidence.turnId }).update({ version });
  });
}

export async function readPhoto({ database, mediaStore, logger }, member, evidenceId, size) {
  const photo = { workspaceId: member.workspaceId, evidenceId, size };
  const evidence = await getPhotoEvidence(database, photo, ({ propertyId }) =>
    canSeeProperty(member, propertyId),
  );
  if (evidence.uploadState !== 'uploaded') {
    throw new ApiError(
      'photo_not_uploaded',
      `The photo of evidence ${evidenceId} is not uploaded yet`,
    );
  }
  try {
    return await readFile(mediaStore.getPhotoPath(photo));
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    logger.error({ err: error, evidenceId }, 'The media directory lacks an uploaded photo');
    throw new ApiError('not_found', `The file of evidence ${evidenceId} is missing`);
  }
}
