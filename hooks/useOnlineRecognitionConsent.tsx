import { useTranslation } from 'react-i18next';

import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import useActionRunner from 'hooks/useActionRunner';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import { updateSettings } from 'services/settingsService';

/** Returns a function that turns "On-device recognition only" off after a confirmation. */
export default function useOnlineRecognitionConsent(): (onAllowed?: () => void) => void {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const { openSheet } = useOverlay();

  return onAllowed => {
    const allowOnlineRecognition = (): Promise<void> =>
      runAction(() => {
        updateSettings(services, { onDeviceOnly: false });
        onAllowed?.();
      });
    openSheet(
      <ConfirmationSheet
        title={t('settings.confirmNetwork.title')}
        body={t('settings.confirmNetwork.body')}
        actions={[
          {
            title: t('settings.confirmNetwork.confirm'),
            variant: 'inverse',
            onPress: allowOnlineRecognition,
          },
        ]}
      />,
    );
  };
}
