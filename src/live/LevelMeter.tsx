import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransientState } from 'hooks/useRuntime';
import useTransitionValue from 'hooks/useTransitionValue';

const BAR_HEIGHT_PERCENTAGES = [25, 50, 80, 45, 100, 65, 30, 70, 45, 22];
const MIN_HEIGHT = 8;
const MAX_HEIGHT = 30;
const TRANSITION_MS = 120;

export default function LevelMeter({ isListening }: { isListening: boolean }): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const level = useTransientState(state => state.level);
  const height = useTransitionValue(
    isListening ? MIN_HEIGHT + level * (MAX_HEIGHT - MIN_HEIGHT) : 0,
    TRANSITION_MS,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Animated.View aria-hidden style={[styles.meter, heightStyle]}>
      {BAR_HEIGHT_PERCENTAGES.map((percentage, index) => (
        <View
          key={index}
          style={[styles.bar, isListening && styles.activeBar, { height: `${percentage}%` }]}
        />
      ))}
    </Animated.View>
  );
}

const styleSheet = StyleService.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: 3, minHeight: 4, borderRadius: 2, backgroundColor: 'border-control-color' },
  activeBar: { backgroundColor: 'color-primary-default' },
});
