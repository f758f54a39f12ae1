import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show and, with `actionLabel`, offers the next step. */
export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  actionLabel,
  isActionLoading,
  onAction,
}) {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={48} color={tone} />
      </View>
      <Text role="heading" variant="heading" style={styles.centered}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="mutedText" style={styles.centered}>
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button
          isCompact
          variant="tinted"
          label={actionLabel}
          isLoading={isActionLoading}
          style={styles.action}
          onPress={onAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 36,
    paddingBottom: SPACING.medium,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.medium,
    borderRadius: RADII.pill,
  },
  centered: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: SPACING.medium, paddingHorizontal: SPACING.large },
});
