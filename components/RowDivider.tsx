import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

export default function RowDivider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return <View style={[styles.divider, style]} />;
}

const styleSheet = StyleService.create({
  divider: { height: 1, backgroundColor: 'border-basic-color' },
});
