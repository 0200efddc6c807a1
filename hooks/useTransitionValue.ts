import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates from `initialValue` to each new `target`. With reduced motion it jumps there. */
export default function useTransitionValue(
  target: number,
  durationMs: number,
  initialValue = 0,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs }));
  }, [durationMs, target, value]);
  return value;
}
