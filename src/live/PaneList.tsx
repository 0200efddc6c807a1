import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import AppText from 'components/AppText';
import RowDivider from 'components/RowDivider';
import { GUTTER } from 'constants/layout';

type Props = { rows: ReactElement[]; emptyText?: string; header?: ReactElement };

/** Each row needs a key. */
export default function PaneList({ rows, emptyText, header }: Props): ReactElement {
  return (
    <FlatList
      data={rows}
      keyExtractor={row => String(row.key)}
      renderItem={({ item }) => item}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <AppText category="callout" tone="hint" style={styles.emptyText}>
          {emptyText}
        </AppText>
      }
      contentContainerStyle={styles.content}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  header: { zIndex: 1 },
  emptyText: { paddingVertical: 10 },
});
