import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import ListRow from 'components/ListRow';
import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import RowGroup from 'components/RowGroup';
import useActionRunner from 'hooks/useActionRunner';
import useOnlineRecognitionConsent from 'hooks/useOnlineRecognitionConsent';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import { deleteAllData } from 'services/meetingService';
import { updateSettings } from 'services/settingsService';
import SwitchRow from 'src/settings/SwitchRow';
import { layoutStyles } from 'styles/layoutStyles';

export default function PrivacySection({ onDeviceOnly }: { onDeviceOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const runAction = useActionRunner();
  const requestOnlineConsent = useOnlineRecognitionConsent();
  const { openSheet, showSnackbar } = useOverlay();
  const host = services.analysisClient?.host;

  function toggleOnDeviceOnly(): void {
    if (onDeviceOnly) {
      requestOnlineConsent();
    } else {
      void runAction(() => updateSettings(services, { onDeviceOnly: true }));
    }
  }

  async function deleteEverything(): Promise<void> {
    await deleteAllData(services);
    navigation.goBack();
    showSnackbar({ text: t('settings.deleteAll.done') });
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmationSheet
        title={t('settings.deleteAll.title')}
        body={t('settings.deleteAll.body')}
        actions={[
          {
            title: t('settings.deleteAll.confirm'),
            variant: 'danger',
            onPress: () => runAction(deleteEverything),
          },
        ]}
      />,
    );
  }

  return (
    <View style={layoutStyles.stack}>
      <RowGroup>
        <SwitchRow
          icon={ShieldCheck}
          title={t('settings.onDeviceOnly')}
          description={t(onDeviceOnly ? 'settings.onDeviceOnHint' : 'settings.onDeviceOffHint')}
          isOn={onDeviceOnly}
          onPress={toggleOnDeviceOnly}
        />
        <View style={styles.paragraphs}>
          <AppText category="caption" tone="hint">
            {host ? t('settings.privacySent', { host }) : t('settings.privacyNothingSent')}
          </AppText>
          <AppText category="caption" tone="hint">
            {t('settings.privacyStored')}
          </AppText>
        </View>
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Trash}
          title={t('settings.deleteAll.action')}
          tone="danger"
          onPress={confirmDeletion}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 8, paddingVertical: 13 },
});
