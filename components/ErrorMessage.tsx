import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import useAnnouncement from 'hooks/useAnnouncement';
import { layoutStyles } from 'styles/layoutStyles';

export default function ErrorMessage({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View style={styles.message}>
      <AppIcon icon={TriangleAlert} tone="danger" size={15} />
      <AppText role="alert" category="captionMedium" tone="danger" style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
});
