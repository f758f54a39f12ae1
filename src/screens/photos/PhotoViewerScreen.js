import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { useSelector } from 'react-redux';
import { Button, IconButton, MissingRecordScreen, Text } from '../../components/common';
import { PhotoCaption } from '../../components/photos/PhotoCaption';
import { ViewerPhoto } from '../../components/photos/ViewerPhoto';
import { selectViewerPhotos } from '../../store/slices/photoSelectors';
import { areRowListsEqual } from '../../store/slices/punchSelectors';
import { SPACING, useTheme } from '../../theme';

export function PhotoViewerScreen({ navigation, route }) {
  const { turnId, evidenceIds, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const galleryRef = useRef(null);
  const [galleryIndex, setGalleryIndex] = useState(initialIndex);
  const [gallerySize, setGallerySize] = useState({ width: 0, height: 0 });
  const photos = useSelector(
    (state) => selectViewerPhotos(state, turnId, evidenceIds),
    areRowListsEqual,
  );
  if (photos.length === 0) return <MissingRecordScreen title={t('photos:photo')} />;

  const lastIndex = photos.length - 1;
  const index = Math.min(galleryIndex, lastIndex);

  function showPhoto(nextIndex) {
    setGalleryIndex(nextIndex);
    galleryRef.current.setIndex(nextIndex);
  }

  function measureGallery({ nativeEvent: { layout } }) {
    setGallerySize({ width: layout.width, height: layout.height });
  }

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.photoBackground }]}>
      <StatusBar style="light" />
      <Text aria-live="polite" variant="bodyStrong" color="onInverse" style={styles.position}>
        {t('photos:viewer.position', { number: index + 1, total: photos.length })}
      </Text>
      <View style={styles.fill} onLayout={measureGallery}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          gap={SPACING.gutter}
          windowSize={3}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          renderItem={(photo) => <ViewerPhoto evidence={photo} containerSize={gallerySize} />}
          onIndexChange={setGalleryIndex}
        />
      </View>
      <PhotoCaption photo={photos[index]} />
      <View style={styles.controls}>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-back"
            color="onInverse"
            label={t('photos:viewer.previous')}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <Button variant="secondary" label={t('common:close')} onPress={() => navigation.goBack()} />
        {photos.length > 1 && (
          <IconButton
            icon="chevron-forward"
            color="onInverse"
            label={t('photos:viewer.next')}
            isDisabled={index === lastIndex}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  position: { padding: SPACING.gutter, textAlign: 'center' },
  controls: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.medium,
  },
});
