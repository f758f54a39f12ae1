import { Image } from 'expo-image';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon, Notice, Text, Touchable } from '../common';
import { PermissionNotice } from '../photos/PermissionNotice';
import { usePhotoCapture } from '../photos/usePhotoCapture';

const PREVIEW_SIZE = 88;

function SourceTile({ label, icon, isPrimary = false, onPress }) {
  const { colors, tones } = useTheme();
  const color = isPrimary ? 'info' : 'text';
  return (
    <Touchable
      label={label}
      style={[styles.tile, { backgroundColor: isPrimary ? tones.info.tint : colors.field }]}
      onPress={onPress}
    >
      <Icon name={icon} size={30} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.tileLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function PhotoPreview({ photoUri, removeLabel, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.preview, { backgroundColor: colors.field }]}>
      <Image
        accessibilityLabel={t('photos:photo')}
        source={photoUri}
        style={StyleSheet.absoluteFill}
      />
      <Touchable label={removeLabel} style={styles.removeButton} onPress={onRemove}>
        <View style={[styles.removeIcon, { backgroundColor: colors.inverse }]}>
          <Icon name="close" size={18} color="onInverse" />
        </View>
      </Touchable>
    </View>
  );
}

/** The `photoUris` field of the Evidence sheet of `item`: camera, library and removable previews. */
export function PhotosField({ form, item }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'photoUris' });
  const [failureMessage, setFailureMessage] = useState(null);
  const { capturePhotos, isDenied } = usePhotoCapture({ onFailure: setFailureMessage });

  async function addPhotos(source) {
    setFailureMessage(null);
    const target = { turnId: item.turnId, itemId: item.id, draft: form.getValues() };
    const photoUris = await capturePhotos(source, target);
    field.onChange([...form.getValues('photoUris'), ...photoUris]);
    form.clearErrors();
  }

  return (
    <>
      <View style={styles.tiles}>
        <SourceTile
          isPrimary
          icon="camera"
          label={t('photos:takePhoto')}
          onPress={() => addPhotos('camera')}
        />
        <SourceTile
          icon="images-outline"
          label={t('photos:chooseFromLibrary')}
          onPress={() => addPhotos('library')}
        />
      </View>
      {isDenied && <PermissionNotice />}
      <Notice message={failureMessage ?? fieldState.error?.message} />
      {field.value.length > 0 && (
        <View style={styles.previews}>
          {field.value.map((photoUri, index) => (
            <PhotoPreview
              key={photoUri}
              photoUri={photoUri}
              removeLabel={t('photos:removePhoto', { number: index + 1 })}
              onRemove={() => field.onChange(field.value.filter((uri) => uri !== photoUri))}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.small },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.gutter,
    borderRadius: RADII.card,
  },
  tileLabel: { textAlign: 'center' },
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'flex-end',
    borderRadius: RADII.iconSquare,
    overflow: 'hidden',
  },
  removeButton: { alignItems: 'flex-end', padding: SPACING.tiny },
  removeIcon: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
