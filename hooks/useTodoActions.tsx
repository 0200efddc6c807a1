import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import type { TodoEditorModel } from 'components/todo/todoEditorModel';
import TodoEditorSheet from 'components/todo/TodoEditorSheet';
import { tryWrite } from 'database/database';
import { getMeeting } from 'database/meetingRepository';
import { listTodos } from 'database/todoRepository';
import { findUtterance } from 'database/utteranceRepository';
import type { Todo } from 'domain/todo';
import type { Utterance } from 'domain/utterance';
import useActionRunner from 'hooks/useActionRunner';
import useMeetingNavigation from 'hooks/useMeetingNavigation';
import useOverlay from 'hooks/useOverlay';
import useRowRemoval from 'hooks/useRowRemoval';
import { useServices, useToday } from 'hooks/useRuntime';
import {
  addManualTodo,
  deleteTodo,
  editTodo,
  restoreTodo,
  setTodoDone,
} from 'services/todoService';

type TodoActions = {
  toggleTodo: (todo: Todo) => void;
  deleteWithUndo: (todo: Todo) => void;
  createAddModel: (meetingId: string, source?: Utterance) => TodoEditorModel;
  createEditModel: (todo: Todo) => TodoEditorModel;
  openAddSheet: (meetingId: string, source?: Utterance) => void;
  openEditSheet: (todo: Todo) => void;
  /** For lists that span meetings: the sheet also links to the TODO's meeting. */
  openEditSheetWithMeetingLink: (todo: Todo) => void;
};

export default function useTodoActions(): TodoActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const today = useToday();
  const runAction = useActionRunner();
  const { openMeeting } = useMeetingNavigation();
  const removeRow = useRowRemoval();
  const overlay = useOverlay();

  return useMemo(() => {
    const { database, platform } = services;

    function deleteWithUndo(todo: Todo): void {
      removeRow({
        message: t('todos.deleted'),
        apply: () => deleteTodo(services, todo),
        undo: () => restoreTodo(services, todo),
      });
    }

    function createAddModel(meetingId: string, source?: Utterance): TodoEditorModel {
      const assignees = listTodos(database, meetingId).flatMap(todo => todo.assignee ?? []);
      return {
        key: uuid.v4(),
        title: t('todos.add'),
        defaultValues: { text: source?.text ?? '', assignee: '', dueDate: null },
        assigneeNames: [
          ...new Set([...getMeeting(database, meetingId).participants, ...assignees]),
        ],
        today,
        source,
        onOpenSource: ({ seq }) =>
          overlay.dismissSheet(() => navigation.navigate('Transcript', { meetingId, seq })),
        onSave: values => tryWrite(() => addManualTodo(services, meetingId, values, source?.seq)),
      };
    }

    function createEditModel(todo: Todo): TodoEditorModel {
      const source = findUtterance(database, todo.meetingId, todo.sourceUtteranceSeq ?? 0);
      return {
        ...createAddModel(todo.meetingId, source),

        title: t('todos.edit'),
        defaultValues: { text: todo.text, assignee: todo.assignee ?? '', dueDate: todo.dueDate },
        dueText: todo.dueText,
        onSave: values => tryWrite(() => editTodo(services, todo, values)),
        onDelete: () => {
          overlay.closeSheet();
          deleteWithUndo(todo);
        },
      };
    }

    return {
      toggleTodo: todo =>
        runAction(() => {
          setTodoDone(services, todo.id, !todo.done);
          platform.triggerHaptic(todo.done ? 'light' : 'success');
        }),
      deleteWithUndo,
      createAddModel,
      createEditModel,
      openAddSheet: (meetingId, source) =>
        overlay.openSheet(<TodoEditorSheet model={createAddModel(meetingId, source)} />),
      openEditSheet: todo => overlay.openSheet(<TodoEditorSheet model={createEditModel(todo)} />),
      openEditSheetWithMeetingLink: todo =>
        overlay.openSheet(
          <TodoEditorSheet
            model={createEditModel(todo)}
            onOpenMeeting={() => openMeeting(getMeeting(database, todo.meetingId))}
          />,
        ),
    };
  }, [navigation, openMeeting, overlay, removeRow, runAction, services, t, today]);
}
