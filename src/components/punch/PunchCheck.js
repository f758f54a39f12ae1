import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADII, useTheme } from '../../theme';
import { Icon } from '../common';

export const CHECK_SIZE = 30;

/** An older completion is a row that scrolled into view, which must not animate. */
const MAX_ANIMATED_AGE_MS = 1000;
const INITIAL_SCALE = 0.4;
const SPRING_CONFIG = { duration: 300, dampingRatio: 0.55 };

function DoneCheck({ doneAt }) {
  const { tones } = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useLayoutEffect(() => {
    if (Math.abs(Date.now() - Date.parse(doneAt)) > MAX_ANIMATED_AGE_MS) return;
    scale.set(INITIAL_SCALE);
    // `withSpring` jumps to its end value when the system asks for reduced motion.
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [doneAt, scale]);

  return (
    <Animated.View
      style={[styles.circle, { backgroundColor: tones.success.stripe }, animatedStyle]}
    >
      <Icon name="checkmark" size={20} color="onAction" />
    </Animated.View>
  );
}

/** @param {{doneAt: string|null}} props `null` draws the empty circle of an open item. */
export function PunchCheck({ doneAt }) {
  const { colors } = useTheme();
  if (doneAt) return <DoneCheck doneAt={doneAt} />;
  return <View style={[styles.circle, styles.open, { borderColor: colors.mutedText }]} />;
}

const styles = StyleSheet.create({
  circle: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  open: { borderWidth: 2 },
});
