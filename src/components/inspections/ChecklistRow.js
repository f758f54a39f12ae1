import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TAP_SIZE, useTheme } from '../../theme';
import { Badge, BadgeRow, Icon, Text, Touchable } from '../common';
import { ItemPhotos } from './ItemPhotos';
import { NoteField } from './NoteField';
import { ResultSelector } from './ResultSelector';

function ItemHints({ item }) {
  const { t } = useTranslation();
  const { previousFailureNote: note, photoRequired, isPhotoMissing, hasMoveOutPhotos } = item;
  return (
    <>
      {note !== null && (
        <Text variant="secondary" color="danger" numberOfLines={3}>
          {note
            ? t('inspections:checklist.failedBeforeWithNote', { note })
            : t('inspections:checklist.failedBefore')}
        </Text>
      )}
      {(photoRequired || hasMoveOutPhotos) && (
        <BadgeRow>
          {photoRequired && (
            <Badge
              icon={isPhotoMissing ? 'warning' : 'camera'}
              tone={isPhotoMissing ? 'warning' : 'info'}
              label={t('inspections:checklist.photoRequired')}
            />
          )}
          {hasMoveOutPhotos && (
            <Badge icon="images" label={t('inspections:checklist.hasMoveOutPhotos')} />
          )}
        </BadgeRow>
      )}
    </>
  );
}

function needsDetails({ result, photoRequired, hasMoveOutPhotos, note, photos }) {
  const expectsPhoto = (photoRequired || hasMoveOutPhotos) && result !== 'na';
  return result === 'fail' || expectsPhoto || note !== '' || photos.length > 0;
}

/** A pull replaces every row of the turn with a copy, so items are compared by value. */
function arePropsEqual(previous, next) {
  return (
    previous.editor === next.editor &&
    previous.isHighlighted === next.isHighlighted &&
    JSON.stringify(previous.item) === JSON.stringify(next.item)
  );
}

/** An editable item of `buildChecklistItems`. `editor` is the result of `useChecklistEditor`. */
export const ChecklistRow = memo(function ChecklistRow({ item, editor, isHighlighted }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const showsDetails = isExpanded || needsDetails(item);
  const expandDetails = () => setIsExpanded(true);

  return (
    <View style={styles.row}>
      {isHighlighted && <View style={[styles.marker, { backgroundColor: colors.action }]} />}
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" color={isHighlighted ? 'info' : 'text'}>
            {item.label}
          </Text>
          <ItemHints item={item} />
        </View>
        {!showsDetails && (
          <Touchable
            label={t('inspections:checklist.addDetails', { label: item.label })}
            style={styles.expandButton}
            onPress={expandDetails}
          >
            <Icon name="camera-outline" color="mutedText" />
            <Icon name="chevron-down" size={14} color="mutedText" />
          </Touchable>
        )}
      </View>
      <View style={styles.inputs}>
        <ResultSelector item={item} onSelect={(result) => editor.setResult(item.id, result)} />
        {showsDetails && (
          <>
            <ItemPhotos item={item} />
            <NoteField item={item} editor={editor} onEdit={expandDetails} />
          </>
        )}
      </View>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  marker: {
    position: 'absolute',
    top: SPACING.gutter,
    bottom: SPACING.gutter,
    left: 0,
    width: 5,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
  },
  // The button's space is always reserved, so that the label does not re-wrap under the thumb.
  heading: {
    minHeight: TAP_SIZE,
    justifyContent: 'center',
    paddingRight: TAP_SIZE - SPACING.small,
  },
  titles: { gap: SPACING.tiny, paddingVertical: SPACING.medium },
  expandButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  inputs: { gap: SPACING.small },
});
