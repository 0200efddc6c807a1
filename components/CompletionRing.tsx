import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { PROGRESS_ANIMATION_MS } from 'constants/layout';
import useAppTheme from 'hooks/useAppTheme';
import useTransitionValue from 'hooks/useTransitionValue';

const RING = { cx: 50, cy: 50, r: 44, strokeWidth: 12, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ProgressArc = Animated.createAnimatedComponent(Circle);

type Props = { rate: number; size: number; children?: ReactNode };

/** Decorative: the text beside it states the rate. `rate` is from 0 to 100. */
export default function CompletionRing({ rate, size, children }: Props): ReactElement {
  const theme = useAppTheme();
  const animatedRate = useTransitionValue(rate, PROGRESS_ANIMATION_MS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedRate.get() / 100),
  }));
  return (
    <View aria-hidden>
      <View style={styles.startAtTop}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={theme['border-basic-color']} />
          <ProgressArc
            {...RING}
            stroke={theme[rate === 100 ? 'color-success-default' : 'color-primary-default']}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap={rate === 0 ? 'butt' : 'round'}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  center: { alignItems: 'center', justifyContent: 'center' },
});
