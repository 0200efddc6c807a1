import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';

type Props = { label: string; hint?: string; children: ReactNode };

export default function FormField({ label, hint, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText category="captionStrong" tone="hint" style={styles.caption}>
        {label}
      </AppText>
      {children}
      {hint && (
        <AppText category="caption" tone="hint" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  caption: { paddingHorizontal: 4 },
});
