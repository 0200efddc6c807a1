import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import RowDivider from 'components/RowDivider';
import { GUTTER, RADIUS } from 'constants/layout';

type Props = { isFirst: boolean; isLast: boolean; hasDivider?: boolean; children: ReactNode };

/** One slice of a panel, so that a virtualized list can draw a panel row by row. */
export default function PanelRow({
  isFirst,
  isLast,
  hasDivider = true,
  children,
}: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {hasDivider && !isLast && <RowDivider />}
    </View>
  );
}

const styleSheet = StyleService.create({
  row: {
    paddingHorizontal: GUTTER,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
