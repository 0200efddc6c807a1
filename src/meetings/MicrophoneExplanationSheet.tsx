import Headphones from 'lucide-react-native/icons/headphones';
import Laptop from 'lucide-react-native/icons/laptop';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from 'components/ActionButton';
import AppText from 'components/AppText';
import SheetLayout from 'components/overlay/SheetLayout';
import IconTile from 'src/meetings/IconTile';
import { layoutStyles } from 'styles/layoutStyles';

const EXPLANATIONS = [
  { key: 'microphone', icon: Mic },
  { key: 'otherDevice', icon: Laptop },
  { key: 'headset', icon: Headphones },
] as const;

export default function MicrophoneExplanationSheet({
  onContinue,
}: {
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetLayout
      title={t('meetings.intro.title')}
      footer={<ActionButton title={t('meetings.intro.continue')} onPress={onContinue} />}
    >
      {EXPLANATIONS.map(({ key, icon }) => (
        <View key={key} style={styles.explanation}>
          <IconTile icon={icon} tone="primary" />
          <AppText category="callout" style={layoutStyles.fill}>
            {t(`meetings.intro.${key}`)}
          </AppText>
        </View>
      ))}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 4 },
});
