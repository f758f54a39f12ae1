import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { RADII, TAP_SIZE, useTheme } from '../../theme';
import { Icon, Touchable } from '../common';
import { PermissionNotice } from '../photos/PermissionNotice';
import { PhotoStrip } from '../photos/PhotoStrip';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { buildResultPhotoActions } from './buildResultPhotoActions';
import { RemovePhotoSheet } from './RemovePhotoSheet';

function TileButton({ icon, label, tone = 'neutral', onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable
      label={label}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
      onPress={onPress}
    >
      <Icon name={icon} color={tone} />
    </Touchable>
  );
}

/** The photos of a checklist item, followed by the buttons that add and remove them. */
export function ItemPhotos({ item }) {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();
  const { capturePhotos, isDenied } = usePhotoCapture();
  const [isRemoving, setIsRemoving] = useState(false);
  const { id: resultId, turnId, label, photos } = item;
  // A photo that was carried over belongs to a finished inspection.
  const removablePhotos = photos.filter(({ itemId }) => itemId === resultId);

  async function addPhotos(source) {
    const photoUris = await capturePhotos(source, { turnId, itemId: resultId });
    if (photoUris.length === 0) return;
    const actions = buildResultPhotoActions({ turnId, resultId, photoUris });
    await sync.submitActions(actions).catch((error) => showToast(translateError(t, error)));
  }

  return (
    <>
      <PhotoStrip turnId={turnId} photos={photos} size={TAP_SIZE}>
        <TileButton
          icon="camera"
          tone="info"
          label={t('inspections:checklist.takePhoto', { label })}
          onPress={() => addPhotos('camera')}
        />
        <TileButton
          icon="images-outline"
          label={t('inspections:checklist.choosePhotos', { label })}
          onPress={() => addPhotos('library')}
        />
        {removablePhotos.length > 0 && (
          <TileButton
            icon="trash-outline"
            label={t('inspections:checklist.removePhotos', { label })}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </PhotoStrip>
      {isDenied && <PermissionNotice />}
      {isRemoving && (
        <RemovePhotoSheet
          turnId={turnId}
          photos={removablePhotos}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.iconSquare },
});
