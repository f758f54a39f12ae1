import { StyleSheet, View } from 'react-native';
import { useByline } from '../../hooks/useByline';
import { SPACING } from '../../theme';
import { Badge, BadgeRow, Text } from '../common';
import { useUploadStatus } from './UploadStatus';

/** The item, author, time, note and upload state of a result of `selectViewerPhotos`, on a dark surface. */
export function PhotoCaption({ photo }) {
  const byline = useByline(photo.createdBy, photo.createdAt);
  const uploadStatus = useUploadStatus([photo]);
  return (
    <View style={styles.caption}>
      {uploadStatus && (
        <BadgeRow>
          <Badge {...uploadStatus} />
        </BadgeRow>
      )}
      <Text role="heading" variant="bodyStrong" color="onInverse" numberOfLines={2}>
        {photo.itemLabel}
      </Text>
      <Text variant="secondary" color="onInverse">
        {byline}
      </Text>
      {Boolean(photo.note) && (
        <Text variant="secondary" color="onInverse" numberOfLines={3}>
          {photo.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: SPACING.tiny, padding: SPACING.gutter },
});
