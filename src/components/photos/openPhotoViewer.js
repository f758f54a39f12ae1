import { navigationRef } from '../../navigation/navigationRef';

/** Opens `photos` (evidence rows of one turn) full screen. */
export function openPhotoViewer(turnId, photos, initialIndex = 0) {
  navigationRef.navigate('PhotoViewer', {
    turnId,
    evidenceIds: photos.map(({ id }) => id),
    initialIndex,
  });
}
