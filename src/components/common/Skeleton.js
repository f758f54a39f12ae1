import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Card } from './Card';

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4];
const LINE_SIZES = [
  { width: '40%', height: 20 },
  { width: '65%', height: 14 },
  { width: '100%', height: 28 },
];

/** Placeholder cards for content that is still loading. */
export function Skeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {LINE_SIZES.map((size) => (
            <View key={size.width} style={[styles.line, size, { backgroundColor: colors.field }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.medium },
  line: { borderRadius: RADII.badge },
});
