import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Shapes from 'lucide-react-native/icons/shapes';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from 'components/AppText';
import GroupLabel from 'components/GroupLabel';
import RowGroup from 'components/RowGroup';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import { MEETING_TYPE_ICONS } from 'constants/icons';
import { GRANULARITIES, LANGUAGES, MEETING_TYPES } from 'domain/meeting';
import type { Settings } from 'domain/settings';
import useActionRunner from 'hooks/useActionRunner';
import useEdgeToEdgeContentStyle from 'hooks/useEdgeToEdgeContentStyle';
import useQuery from 'hooks/useQuery';
import { useServices } from 'hooks/useRuntime';
import { updateSettings } from 'services/settingsService';
import PickerRow from 'src/settings/PickerRow';
import PrivacySection from 'src/settings/PrivacySection';
import RemindersRow from 'src/settings/RemindersRow';
import { settingsQuery } from 'stores/queries';

import { version } from '../../package.json';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const runAction = useActionRunner();
  const contentStyle = useEdgeToEdgeContentStyle();
  const settings = useQuery(settingsQuery, null);

  function saveChanges(changes: Partial<Settings>): void {
    void runAction(() => updateSettings(services, changes));
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={contentStyle}>
        <GroupLabel isFirst title={t('settings.newMeetings')} />
        <RowGroup>
          <PickerRow
            icon={Shapes}
            title={t('settings.meetingType')}
            values={MEETING_TYPES}
            selectedValue={settings.defaultType}
            describeValue={type => ({
              title: t(`meetings.type.${type}`),
              description: t(`meetings.typeHint.${type}`),
              icon: MEETING_TYPE_ICONS[type],
            })}
            onChange={defaultType => saveChanges({ defaultType })}
          />
          <PickerRow
            icon={SlidersHorizontal}
            title={t('meetings.form.granularity')}
            values={GRANULARITIES}
            selectedValue={settings.defaultGranularity}
            describeValue={granularity => ({
              title: t(`meetings.granularity.${granularity}`),
              description: t(`meetings.granularityHint.${granularity}`),
            })}
            onChange={defaultGranularity => saveChanges({ defaultGranularity })}
          />
          <PickerRow
            icon={Languages}
            title={t('settings.language')}
            values={LANGUAGES}
            selectedValue={settings.language}
            describeValue={language => ({ title: t(`meetings.language.${language}`) })}
            onChange={language => saveChanges({ language })}
          />
        </RowGroup>
        <GroupLabel title={t('settings.followUp')} />
        <RowGroup>
          <RemindersRow isEnabled={settings.remindersEnabled} />
        </RowGroup>
        <GroupLabel title={t('settings.privacy')} />
        <PrivacySection onDeviceOnly={settings.onDeviceOnly} />
        <AppText category="caption" tone="hint" style={styles.version}>
          {t('settings.version', { version })}
        </AppText>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 16, textAlign: 'center' },
});
