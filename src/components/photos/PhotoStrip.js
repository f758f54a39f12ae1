import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { openPhotoViewer } from './openPhotoViewer';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UploadStatus } from './UploadStatus';

/**
 * Wrapping thumbnails that open the photo viewer, with their upload state below.
 * @param {{turnId: string, photos: object[], size?: number, children?: React.ReactNode}} props
 *   `photos` are evidence rows. `children` follow the thumbnails.
 */
export function PhotoStrip({ turnId, photos, size = 64, children }) {
  if (photos.length === 0 && !children) return null;
  return (
    <View style={styles.strip}>
      <View style={styles.thumbnails}>
        {photos.map((evidence, index) => (
          <PhotoThumbnail
            key={evidence.id}
            evidence={evidence}
            size={size}
            onPress={() => openPhotoViewer(turnId, photos, index)}
          />
        ))}
        {children}
      </View>
      <UploadStatus photos={photos} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.tiny },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
