import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Text } from '../common';
import { ResultBadge } from '../inspections/ResultBadge';
import { PhotoStrip } from '../photos/PhotoStrip';

const PHOTO_SIZE = 100;
const COMPARISON_PHOTO_SIZE = 120;

function ComparisonColumn({ turnId, kind, photos }) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <Text variant="caption" color="mutedText">
        {t(`report:photos.${kind}`)}
      </Text>
      {photos.length > 0 ? (
        <PhotoStrip turnId={turnId} photos={photos} size={COMPARISON_PHOTO_SIZE} />
      ) : (
        <Text variant="secondary" color="mutedText">
          {t('report:photos.none')}
        </Text>
      )}
    </View>
  );
}

/**
 * A read-only item with its result, note and photos.
 * @param {{turnId: string, item: {label: string, result: string|null, note: string, photos: object[], caption?: string, moveOutPhotos?: object[]}}} props
 */
export function ReportItemRow({ turnId, item }) {
  const { label, result, note, photos, caption, moveOutPhotos = [] } = item;
  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{label}</Text>
          {Boolean(caption) && (
            <Text variant="secondary" color="mutedText">
              {caption}
            </Text>
          )}
        </View>
        {result && <ResultBadge result={result} />}
      </View>
      {Boolean(note) && <Text>{note}</Text>}
      {moveOutPhotos.length > 0 ? (
        <View style={styles.row}>
          <ComparisonColumn turnId={turnId} kind="moveOut" photos={moveOutPhotos} />
          <ComparisonColumn turnId={turnId} kind="final" photos={photos} />
        </View>
      ) : (
        <PhotoStrip turnId={turnId} photos={photos} size={PHOTO_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.medium },
  titles: { flex: 1, paddingTop: 2 },
  column: { flex: 1, gap: SPACING.tiny },
});
