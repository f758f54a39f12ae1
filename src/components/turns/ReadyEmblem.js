import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon } from '../common';

const START_DELAY_MS = 150;
const SPRING_CONFIG = { duration: 600, dampingRatio: 0.55 };

/** A key that grows and turns once. With reduced motion it is static. */
export function ReadyEmblem() {
  const { tint, stripe } = useTheme().tones.success;
  const prefersReducedMotion = useReducedMotion();
  const progress = useSharedValue(prefersReducedMotion ? 1 : 0);

  useEffect(() => {
    progress.set(withDelay(START_DELAY_MS, withSpring(1, SPRING_CONFIG)));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 120}deg` }],
  }));

  return (
    <View aria-hidden style={[styles.circle, styles.outerCircle, { backgroundColor: tint }]}>
      <Animated.View
        style={[styles.circle, styles.innerCircle, { backgroundColor: stripe }, animatedStyle]}
      >
        <Icon name="key" size={48} color="onAction" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  outerCircle: { alignSelf: 'center', width: 136, height: 136, marginVertical: SPACING.medium },
  innerCircle: { width: 96, height: 96 },
});
