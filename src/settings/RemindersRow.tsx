import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import useActionRunner from 'hooks/useActionRunner';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import { updateSettings } from 'services/settingsService';
import SwitchRow from 'src/settings/SwitchRow';

/** Displays as off while the system blocks notifications, whatever `isEnabled` is. */
export default function RemindersRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { notificationScheduler, permissions, platform } = services;
  const runAction = useActionRunner();
  const { openSheet } = useOverlay();
  const [hasPermission, setHasPermission] = useState(true);
  const isOn = isEnabled && hasPermission;

  useEffect(() => {
    const checkPermission = (): Promise<void> =>
      runAction(async () => setHasPermission(await notificationScheduler.hasPermission()));
    void checkPermission();
    return platform.subscribeToAppVisibility(checkPermission);
  }, [notificationScheduler, platform, runAction]);

  async function toggleReminders(): Promise<void> {
    if (isOn || (await notificationScheduler.requestPermission())) {
      setHasPermission(true);
      updateSettings(services, { remindersEnabled: !isOn });
      return;
    }
    openSheet(
      <ConfirmationSheet
        title={t('settings.notificationsBlocked.title')}
        body={t('settings.notificationsBlocked.body')}
        actions={[
          {
            title: t('common.openSystemSettings'),
            onPress: () => runAction(() => permissions.openSystemSettings()),
          },
        ]}
        cancelTitle={t('common.notNow')}
      />,
    );
  }

  return (
    <SwitchRow
      icon={Bell}
      title={t('settings.reminders')}
      description={t(
        isEnabled && !hasPermission
          ? 'settings.notificationsBlocked.title'
          : 'settings.remindersHint',
      )}
      isOn={isOn}
      onPress={() => runAction(toggleReminders)}
    />
  );
}
