import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import useTransitionValue from 'hooks/useTransitionValue';

const DURATION_MS = 320;
const DISTANCE = 24;

export default function SlideInView({ children }: { children: ReactNode }): ReactElement {
  const fraction = useTransitionValue(1, DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: fraction.get(),
    transform: [{ translateY: (fraction.get() - 1) * DISTANCE }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
