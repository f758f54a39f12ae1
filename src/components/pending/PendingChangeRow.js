import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme';
import { NoteBubble } from '../activity/NoteBubble';
import { IconSquare, Text } from '../common';
import { openPhotoViewer } from '../photos/openPhotoViewer';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { UploadStatus } from '../photos/UploadStatus';
import { ReasonBadge } from '../punch/ReasonBadge';
import { describePendingChange } from './describePendingChange';
import { RejectionButtons } from './RejectionButtons';

/** A queued or rejected change with its photo and typed text. `handlers` go to `RejectionButtons`. */
export function PendingChangeRow({ change, ...handlers }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { title, subtitle, photos, typedText, reasonCode, statusText } = describePendingChange(
    change,
    { t, ...formatters },
  );
  const isRejected = change.status === 'rejected';
  const tone = isRejected ? 'danger' : 'warning';

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <IconSquare icon={isRejected ? 'alert-circle-outline' : 'time-outline'} tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="mutedText">
              {subtitle}
            </Text>
          )}
          {change.kind === 'photo' ? (
            <UploadStatus photos={photos} />
          ) : (
            <Text variant="secondary" color={tone}>
              {statusText}
            </Text>
          )}
        </View>
        {photos.length > 0 && (
          <PhotoThumbnail
            evidence={photos[0]}
            onPress={() => openPhotoViewer(change.description.turnId, photos)}
          />
        )}
      </View>
      <ReasonBadge reasonCode={reasonCode} />
      <NoteBubble text={typedText} />
      {isRejected && <RejectionButtons changes={[change]} {...handlers} />}
    </View>
  );
}

/** Acts on all rejected `changes` of a turn at once. `handlers` go to `RejectionButtons`. */
export function RejectedChangesRow({ changes, ...handlers }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" color="danger">
        {t('pending:rejectedCount', { count: changes.length })}
      </Text>
      <RejectionButtons changes={changes} {...handlers} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.medium },
  texts: { flex: 1 },
});
