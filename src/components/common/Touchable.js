import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TAP_SIZE } from '../../theme';

/**
 * The base of every control: a box of at least `TAP_SIZE` with press feedback.
 * @param {{label: string, role?: string, isDisabled?: boolean}} props `label` is the accessible name.
 */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  const prefersReducedMotion = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.box,
        style,
        pressed && styles.dimmed,
        pressed && !prefersReducedMotion && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { minWidth: TAP_SIZE, minHeight: TAP_SIZE },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
