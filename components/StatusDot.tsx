import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Tone } from 'constants/theme/themes';
import useAppTheme from 'hooks/useAppTheme';

const PULSE_DURATION_MS = 900;

export default function StatusDot({
  tone,
  isPulsing,
}: {
  tone: Tone;
  isPulsing: boolean;
}): ReactElement {
  const theme = useAppTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      isPulsing ? withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true) : 1,
    );
  }, [isPulsing, opacity]);

  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: theme[`text-${tone}-color`] }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
