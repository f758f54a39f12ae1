import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Icon, Touchable } from '../common';
import { useUploadStatus } from './UploadStatus';
import { usePhotoSource } from './usePhotoSource';

function ThumbnailImage({ evidence }) {
  const { t } = useTranslation();
  const { status, source, handleError } = usePhotoSource(evidence, 'thumbnail');
  if (status !== 'available') {
    const icon = status === 'failed' ? 'cloud-offline-outline' : 'image-outline';
    return <Icon name={icon} color="mutedText" />;
  }
  return (
    <Image
      accessibilityLabel={t('photos:photo')}
      source={source}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      onError={handleError}
    />
  );
}

/** A square photo with a marker until it is uploaded. Render `UploadStatus` nearby for the words. */
export function PhotoThumbnail({ evidence, size = 56, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const uploadStatus = useUploadStatus([evidence]);
  const thumbnail = (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.border }]}>
      <ThumbnailImage key={evidence.id} evidence={evidence} />
      {uploadStatus && (
        <View style={[styles.marker, { backgroundColor: tones[uploadStatus.tone].tint }]}>
          <Icon name={uploadStatus.icon} size={12} color={uploadStatus.tone} />
        </View>
      )}
    </View>
  );
  if (!onPress) return thumbnail;

  const label = [t('photos:openPhoto'), uploadStatus?.label].filter(Boolean).join(', ');
  return (
    <Touchable label={label} style={styles.target} onPress={onPress}>
      {thumbnail}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconSquare,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
