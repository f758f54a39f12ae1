import { StyleSheet, View } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { RADII, SPACING, TAP_SIZE, useTheme } from '../../theme';
import { Text } from './Text';

/** The label above a form control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }) {
  useErrorAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {Boolean(label) && <Text variant="secondaryStrong">{label}</Text>}
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="secondary" color="mutedText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** Returns the style of the filled box of a form control. The outline takes no space in the layout. */
export function useFieldBoxStyle({ hasError, isFocused = false }) {
  const { colors, tones } = useTheme();
  const outlineColor = hasError ? tones.danger.stripe : colors.action;
  return [
    styles.box,
    { backgroundColor: colors.field },
    (hasError || isFocused) && [styles.outlined, { outlineColor }],
  ];
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
  box: {
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.card,
  },
  outlined: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -2 },
});
