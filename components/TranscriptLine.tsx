import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import { layoutStyles } from 'styles/layoutStyles';

/** A time column and a text column. Text that is not stored yet has no `time`. */
export default function TranscriptLine({
  time,
  children,
}: {
  time?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.line}>
      <AppText category="caption" tone="hint" style={[styles.time, layoutStyles.tabularText]}>
        {time}
      </AppText>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 10, paddingVertical: 9 },
  time: { minWidth: 40, paddingTop: 3 },
});
