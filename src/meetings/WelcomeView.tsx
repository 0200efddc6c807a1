import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import ActionButton from 'components/ActionButton';
import ListRow from 'components/ListRow';
import PlaceholderView from 'components/PlaceholderView';
import RowGroup from 'components/RowGroup';
import useEdgeToEdgeContentStyle from 'hooks/useEdgeToEdgeContentStyle';

export default function WelcomeView({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useEdgeToEdgeContentStyle();
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <PlaceholderView
        illustration="meeting"
        title={t('meetings.empty.title')}
        body={t('meetings.empty.body')}
      >
        <ActionButton
          icon={Mic}
          title={t('meetings.startMeeting')}
          style={styles.startButton}
          onPress={onStart}
        />
      </PlaceholderView>
      <RowGroup>
        <ListRow icon={MicOff} title={t('meetings.empty.noRecording')} />
        <ListRow icon={Type} title={t('meetings.empty.textOnly')} />
        <ListRow icon={Smartphone} title={t('meetings.empty.noAccount')} />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  startButton: { minWidth: 246, marginTop: 14, marginBottom: 34 },
});
