import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import MenuSheet, { type MenuItem } from 'components/overlay/MenuSheet';
import TextEditorSheet from 'components/overlay/TextEditorSheet';
import QuoteBlock from 'components/QuoteBlock';
import { tryWrite } from 'database/database';
import { findTodoBySource } from 'database/todoRepository';
import { utteranceTextSchema } from 'domain/forms';
import type { Utterance } from 'domain/utterance';
import useActionRunner from 'hooks/useActionRunner';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import useTodoActions from 'hooks/useTodoActions';
import { formatDate } from 'i18n/format';
import { correctUtterance, deleteUtterance } from 'services/transcriptService';

/** Returns a function that opens the menu of an utterance. */
export default function useUtteranceMenu(): (utterance: Utterance) => void {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const { openSheet } = useOverlay();
  const { openAddSheet, openEditSheet } = useTodoActions();

  return useCallback(
    utterance => {
      // A TODO repeats the mistakes of its source, so it is offered for correction next.
      const openDerivedTodo = (): void => {
        const todo = findTodoBySource(services.database, utterance);
        if (todo) {
          openEditSheet(todo);
        }
      };
      const editorSheet = (
        <TextEditorSheet
          title={t('transcript.correct')}
          fieldLabel={t('transcript.text')}
          initialText={utterance.text}
          schema={utteranceTextSchema}
          onSaved={openDerivedTodo}
          onSave={text => tryWrite(() => correctUtterance(services, utterance, text))}
        />
      );
      const deletionSheet = (
        <ConfirmationSheet
          title={t('transcript.delete.title')}
          body={t('transcript.delete.body')}
          actions={[
            {
              title: t('common.delete'),
              variant: 'danger',
              onPress: () => runAction(() => deleteUtterance(services, utterance)),
            },
          ]}
        >
          <QuoteBlock text={utterance.text} />
        </ConfirmationSheet>
      );
      const items: MenuItem[] = [
        {
          icon: ListChecks,
          title: t('transcript.makeTodo'),
          onPress: () => openAddSheet(utterance.meetingId, utterance),
        },
        { icon: Pencil, title: t('transcript.correct'), onPress: () => openSheet(editorSheet) },
        {
          icon: Trash,
          title: t('transcript.delete.action'),
          tone: 'danger',
          onPress: () => openSheet(deletionSheet),
        },
      ];
      const time = formatDate(t, utterance.spokenAt, 'time');
      openSheet(
        <MenuSheet title={t('transcript.utteranceAt', { time })} items={items}>
          <QuoteBlock text={utterance.text} />
        </MenuSheet>,
      );
    },
    [openAddSheet, openEditSheet, openSheet, runAction, services, t],
  );
}
