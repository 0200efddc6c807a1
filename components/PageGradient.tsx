import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import useAppTheme from 'hooks/useAppTheme';

export const GRADIENT_HEIGHT = 440;

/** SVG content. `offsetY` is the distance from the top of the screen to the top of the Svg. */
export default function PageGradient({ offsetY = 0 }: { offsetY?: number }): ReactElement {
  const theme = useAppTheme();
  const gradientId = useId();
  const color = theme['color-gradient'];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.3} y2={0.88}>
          <Stop offset={0} stopColor={color} stopOpacity={theme['gradient-start-opacity']} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.05} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect y={-offsetY} width="100%" height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
    </>
  );
}
