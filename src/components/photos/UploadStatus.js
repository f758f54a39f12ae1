import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUploadState } from '../../store/slices/photoSelectors';
import { SPACING } from '../../theme';
import { Icon, Text } from '../common';

const APPEARANCE_BY_STATE = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  uploading: { tone: 'info', icon: 'arrow-up-circle-outline' },
  retrying: { tone: 'warning', icon: 'refresh' },
  tooLarge: { tone: 'danger', icon: 'alert-circle' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
  discarded: { tone: 'neutral', icon: 'close-circle-outline' },
};

/** @returns {{label: string, tone: string, icon: string}|null} `null` once all `photos` are uploaded. */
export function useUploadStatus(photos) {
  const { t } = useTranslation();
  const uploadState = useSelector((state) => selectUploadState(state, photos));
  if (uploadState === 'uploaded') return null;
  return { label: t(`photos:uploadStates.${uploadState}`), ...APPEARANCE_BY_STATE[uploadState] };
}

/** The most severe upload state of `photos`, in words. Renders nothing once all are uploaded. */
export function UploadStatus({ photos }) {
  const status = useUploadStatus(photos);
  if (!status) return null;
  return (
    <View style={styles.row}>
      <Icon name={status.icon} size={16} color={status.tone} />
      <Text variant="secondary" color={status.tone} style={styles.label}>
        {status.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  label: { flexShrink: 1 },
});
