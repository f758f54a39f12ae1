import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { Icon, Text } from '../common';

export function BrandHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.logo, { backgroundColor: colors.action }]}>
        <Icon name="key" size={38} color="onAction" />
      </View>
      <Text role="heading" variant="display">
        Keyturn
      </Text>
      <Text color="mutedText">{t('auth:tagline')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: SPACING.small, paddingTop: 44, paddingBottom: SPACING.medium },
  logo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.medium,
    borderRadius: 20,
  },
});
