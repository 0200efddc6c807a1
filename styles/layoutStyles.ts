import { StyleSheet } from 'react-native';

import { CARD_GAP, GUTTER } from 'constants/layout';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  stack: { gap: CARD_GAP },
  scrollContent: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  centeredText: { textAlign: 'center' },
  tabularText: { fontVariant: ['tabular-nums'] },
  struckText: { textDecorationLine: 'line-through' },
});
