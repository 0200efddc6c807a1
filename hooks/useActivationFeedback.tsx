import { useTranslation } from 'react-i18next';

import type { ActionButtonProps } from 'components/ActionButton';
import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import useActionRunner from 'hooks/useActionRunner';
import useOnlineRecognitionConsent from 'hooks/useOnlineRecognitionConsent';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import type { ActivationResult } from 'services/meetingActivator';

type OnDeviceResult = Extract<ActivationResult, { outcome: 'onDeviceUnavailable' }>;

/**
 * Returns a function that explains why Start or Resume did not make a meeting live. It calls
 * `retry` when the user removes the cause from within the explanation.
 */
export default function useActivationFeedback(): (
  result: ActivationResult,
  retry: () => void,
) => void {
  const { t } = useTranslation();
  const { listening, permissions, speechRecognizer } = useServices();
  const runAction = useActionRunner();
  const requestOnlineConsent = useOnlineRecognitionConsent();
  const { openSheet, showSnackbar } = useOverlay();

  function explainPermission(): void {
    openSheet(
      <ConfirmationSheet
        illustration="microphone"
        title={t('meetings.permission.title')}
        body={t('meetings.permission.body')}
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

  function explainOnDeviceSupport(result: OnDeviceResult, retry: () => void): void {
    const language = t(`meetings.language.${result.language}`);
    const downloadAction: ActionButtonProps = {
      title: t('meetings.onDevice.download', { language }),
      onPress: () => {
        showSnackbar({ text: t('meetings.onDevice.downloadRequested') });
        void runAction(() => speechRecognizer.downloadLanguage(result.language));
      },
    };
    const turnOffAction: ActionButtonProps = {
      title: t('meetings.onDevice.turnOff'),
      variant: 'inverse',
      onPress: () => requestOnlineConsent(retry),
    };
    openSheet(
      <ConfirmationSheet
        illustration="microphone"
        title={t('meetings.onDevice.title')}
        body={t(`meetings.onDevice.${result.support}`, { language })}
        actions={
          result.support === 'downloadRequired' ? [downloadAction, turnOffAction] : [turnOffAction]
        }
        cancelTitle={t('common.notNow')}
      />,
    );
  }

  function offerToPause(title: string, retry: () => void): void {
    openSheet(
      <ConfirmationSheet
        title={t('meetings.anotherLive.title')}
        body={t('meetings.anotherLive.body', { title })}
        actions={[
          {
            title: t('meetings.anotherLive.confirm'),
            onPress: () => listening.pauseListening().then(retry),
          },
        ]}
      />,
    );
  }

  return (result, retry) => {
    switch (result.outcome) {
      case 'permissionDenied':
        return explainPermission();
      case 'onDeviceUnavailable':
        return explainOnDeviceSupport(result, retry);
      case 'anotherMeetingLive':
        return offerToPause(result.liveMeetingTitle, retry);
      case 'storageFull':
        return showSnackbar({ text: t('common.saveFailed') });
    }
  };
}
