import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Mask, Rect, Stop } from 'react-native-svg';

import PageGradient from 'components/PageGradient';
import useAppTheme from 'hooks/useAppTheme';

const FADE_HEIGHT = 30;

/** Fades the content under it by drawing the page background, as it is at `offsetY`, over it. */
export default function TopFade({ offsetY }: { offsetY: number }): ReactElement {
  const theme = useAppTheme();
  const gradientId = useId();
  const maskId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={theme['text-control-color']} />
            <Stop offset={1} stopColor={theme['text-control-color']} stopOpacity={0} />
          </LinearGradient>
          <Mask id={maskId}>
            <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
          </Mask>
        </Defs>
        <G mask={`url(#${maskId})`}>
          <Rect width="100%" height={FADE_HEIGHT} fill={theme['background-basic-color-1']} />
          <PageGradient offsetY={offsetY} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
