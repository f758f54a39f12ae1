import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { SPACING, useTheme } from '../../theme';
import { Icon, Text } from '../common';
import { usePhotoSource } from './usePhotoSource';

const PLACEHOLDER_ICONS = {
  notUploaded: 'cloud-upload-outline',
  discarded: 'close-circle-outline',
  failed: 'cloud-offline-outline',
};

function Placeholder({ status, containerSize }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.placeholder, containerSize]}>
      <Icon name={PLACEHOLDER_ICONS[status]} size={48} color="onInverse" />
      <Text variant="heading" color="onInverse" style={styles.centered}>
        {t(`photos:viewer.${status}.title`)}
      </Text>
      <Text color="onInverse" style={styles.centered}>
        {t(`photos:viewer.${status}.message`)}
      </Text>
    </View>
  );
}

/** One page of the photo viewer. The photo takes its own proportions, which limit panning while zoomed. */
export function ViewerPhoto({ evidence, containerSize }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, source, handleError } = usePhotoSource(evidence, 'full');
  const [aspectRatio, setAspectRatio] = useState(null);
  if (status in PLACEHOLDER_ICONS)
    return <Placeholder status={status} containerSize={containerSize} />;

  return (
    <View style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}>
      {!aspectRatio && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.onInverse}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && (
        <Image
          accessible
          accessibilityLabel={t('photos:viewer.fullPhoto')}
          source={source}
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
          onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
          onError={handleError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.large,
  },
  centered: { textAlign: 'center' },
});
