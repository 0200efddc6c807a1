import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PROGRESS_ANIMATION_MS } from 'constants/layout';
import useTransitionValue from 'hooks/useTransitionValue';

/** Decorative: the text beside it states the rate. `rate` is from 0 to 100. */
export default function CompletionBar({ rate }: { rate: number }): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const animatedRate = useTransitionValue(rate, PROGRESS_ANIMATION_MS);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRate.get()}%` }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, rate === 100 && styles.complete, widthStyle]} />
    </View>
  );
}

const styleSheet = StyleService.create({
  track: {
    flex: 1,
    minWidth: 24,
    height: 5,
    borderRadius: 3,
    backgroundColor: 'border-basic-color',
  },
  fill: { height: 5, borderRadius: 3, backgroundColor: 'color-primary-default' },
  complete: { backgroundColor: 'color-success-default' },
});
