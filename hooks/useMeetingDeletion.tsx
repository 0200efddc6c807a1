import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import type { Meeting } from 'domain/meeting';
import useActionRunner from 'hooks/useActionRunner';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import { deleteMeeting } from 'services/meetingService';

/** Returns a function that deletes a meeting after a confirmation. */
export default function useMeetingDeletion(): (meeting: Meeting) => void {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const { openSheet } = useOverlay();
  return useCallback(
    ({ id, title }) =>
      openSheet(
        <ConfirmationSheet
          title={t('meetings.delete.title')}
          body={t('meetings.delete.body', { title })}
          actions={[
            {
              title: t('common.delete'),
              variant: 'danger',
              onPress: () => runAction(() => deleteMeeting(services, id)),
            },
          ]}
        />,
      ),
    [openSheet, runAction, services, t],
  );
}
