import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { SPACING } from '../../theme';
import { Text } from '../common';

/** On a shorter window the logo moves beside the name, so that the sign-in button stays in view. */
const STACKED_MIN_HEIGHT = 760;

export function BrandHeader() {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().height >= STACKED_MIN_HEIGHT;
  return (
    <View style={[styles.header, isStacked ? styles.stacked : styles.inline]}>
      <Image aria-hidden source={appIcon} style={styles.logo} />
      <View style={[styles.titles, isStacked && styles.stackedTitles]}>
        <Text role="heading" variant="display">
          Keyturn
        </Text>
        <Text variant={isStacked ? 'body' : 'secondary'} color="mutedText">
          {t('auth:tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: 20 },
  stacked: { paddingTop: 44, paddingBottom: SPACING.medium },
  inline: { flexDirection: 'row', alignItems: 'center' },
  logo: { width: 72, height: 72, borderRadius: 20 },
  titles: { flexShrink: 1 },
  stackedTitles: { gap: SPACING.small },
});
