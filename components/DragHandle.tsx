import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

type Props = { style?: StyleProp<ViewStyle>; onDragUp?: () => void; onDragDown: () => void };

export default function DragHandle({ style, onDragUp, onDragDown }: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const pan = usePanGesture({
    runOnJS: true,
    onDeactivate: ({ translationY }) => (translationY > 0 ? onDragDown() : onDragUp?.()),
  });
  return (
    <GestureDetector gesture={pan}>
      <View style={[styles.area, style]}>
        <View style={styles.bar} />
      </View>
    </GestureDetector>
  );
}

const styleSheet = StyleService.create({
  area: { alignItems: 'center', paddingVertical: 9 },
  bar: { width: 40, height: 4, borderRadius: 2, backgroundColor: 'border-basic-color' },
});
