import { useNavigation } from '@react-navigation/native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import MenuSheet, { type MenuItem } from 'components/overlay/MenuSheet';
import TextEditorSheet from 'components/overlay/TextEditorSheet';
import { tryWrite } from 'database/database';
import { updateMeeting } from 'database/meetingRepository';
import { titleSchema } from 'domain/forms';
import type { Meeting } from 'domain/meeting';
import type { WrapUp } from 'domain/wrapUp';
import useActionRunner from 'hooks/useActionRunner';
import useMeetingDeletion from 'hooks/useMeetingDeletion';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import { getNextAgenda } from 'services/wrapUpService';

type WrapUpActions = {
  openMenu: () => void;
  requestRegeneration: () => void;
  startFollowUp: () => void;
};

export default function useWrapUpActions(meeting: Meeting, wrapUp: WrapUp): WrapUpActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysisQueue, clock, database } = useServices();
  const runAction = useActionRunner();
  const confirmDeletion = useMeetingDeletion();
  const { openSheet } = useOverlay();

  function regenerateWrapUp(): void {
    void runAction(() => analysisQueue.enqueueWrapUp(meeting.id));
  }

  function confirmRegeneration(): void {
    openSheet(
      <ConfirmationSheet
        title={t('wrapUp.confirmRegenerate.title')}
        body={t('wrapUp.confirmRegenerate.body')}
        actions={[{ title: t('wrapUp.regenerate'), onPress: regenerateWrapUp }]}
      />,
    );
  }

  function openTitleEditor(): void {
    openSheet(
      <TextEditorSheet
        title={t('wrapUp.rename')}
        fieldLabel={t('meetings.form.title')}
        initialText={meeting.title}
        schema={titleSchema}
        onSave={title =>
          tryWrite(() => updateMeeting(database, meeting.id, { title }, clock.getCurrentTime()))
        }
      />,
    );
  }

  function startFollowUp(): void {
    navigation.navigate('NewMeeting', {
      previousMeeting: meeting,
      agenda: getNextAgenda(database, wrapUp),
    });
  }

  const menuItems: MenuItem[] = [
    { icon: CornerDownRight, title: t('wrapUp.followUp'), onPress: startFollowUp },
    { icon: Pencil, title: t('wrapUp.rename'), onPress: openTitleEditor },
    {
      icon: Trash,
      title: t('meetings.delete.action'),
      tone: 'danger',
      onPress: () => confirmDeletion(meeting),
    },
  ];

  return {
    openMenu: () => openSheet(<MenuSheet title={meeting.title} items={menuItems} />),
    requestRegeneration: wrapUp.edited ? confirmRegeneration : regenerateWrapUp,
    startFollowUp,
  };
}
