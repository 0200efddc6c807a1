import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { GUTTER, RADIUS } from 'constants/layout';

export default function SectionPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styleSheet = StyleService.create({
  panel: {
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
});
