import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';

/** A decorative bar that fills its row. The text beside it must state the value. */
export function ProgressBar({ doneCount, totalCount }) {
  const { colors } = useTheme();
  const percentage = totalCount > 0 ? (100 * doneCount) / totalCount : 0;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.field }]}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.action }]} />
    </View>
  );
}

/** A decorative row of `stepCount` segments, of which the first `doneCount` are filled. */
export function StepBar({ doneCount, stepCount, tone = 'info' }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={styles.steps}>
      {Array.from({ length: stepCount }, (_value, index) => (
        <View
          key={index}
          style={[
            styles.track,
            { backgroundColor: index < doneCount ? tones[tone].stripe : colors.field },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: RADII.pill },
  fill: { height: 6, borderRadius: RADII.pill },
  steps: { flexDirection: 'row', gap: SPACING.tiny },
});
