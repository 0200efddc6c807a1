import { Spinner } from '@ui-kitten/components';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from 'components/AppText';
import ConfirmationSheet from 'components/overlay/ConfirmationSheet';
import RowGroup from 'components/RowGroup';
import type { TodoEditorModel } from 'components/todo/todoEditorModel';
import TodoRow from 'components/todo/TodoRow';
import { isMissingDetails, type Todo } from 'domain/todo';
import useOverlay from 'hooks/useOverlay';
import useQuery from 'hooks/useQuery';
import { useToday } from 'hooks/useRuntime';
import InlineTodoEditor from 'src/live/InlineTodoEditor';
import { extractionStateQuery, todosQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  meetingId: string;
  createEditModel: (todo: Todo) => TodoEditorModel;
  onEnd: () => void;
};

/** Confirms End, and lets the user complete the TODOs that lack an assignee or a due date. */
export default function EndCheckSheet({ meetingId, createEditModel, onEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { setSheetHasDraft } = useOverlay();
  const todos = useQuery(todosQuery, { meetingId });
  const { failure, isChecking } = useQuery(extractionStateQuery, { meetingId });
  const [editorModel, setEditorModel] = useState<TodoEditorModel | null>(null);
  const incompleteTodos = todos.filter(isMissingDetails);

  if (editorModel) {
    return (
      <InlineTodoEditor
        model={editorModel}
        onClose={() => setEditorModel(null)}
        onDraftChange={setSheetHasDraft}
      />
    );
  }

  const isComplete = todos.length > 0 && !isChecking && !failure;
  const completeBody = t(isComplete ? 'live.endCheck.complete' : 'live.endCheck.noTodos');
  return (
    <ConfirmationSheet
      title={t('live.endCheck.title')}
      body={
        incompleteTodos.length > 0
          ? t('live.endCheck.missing', { count: incompleteTodos.length })
          : completeBody
      }
      actions={[{ title: t('live.endMeeting'), variant: 'inverse', onPress: onEnd }]}
      cancelTitle={t('live.endCheck.keepGoing')}
    >
      {isChecking && (
        <View style={layoutStyles.row}>
          <Spinner status="primary" />
          <AppText category="caption" tone="hint" style={layoutStyles.fill}>
            {t('live.endCheck.checking')}
          </AppText>
        </View>
      )}
      {failure && (
        <AppText category="captionMedium" tone="warning">
          {t('live.endCheck.unchecked')}
        </AppText>
      )}
      <RowGroup>
        {incompleteTodos.map(todo => (
          <TodoRow
            key={todo.id}
            todo={todo}
            today={today}
            hasEditIcon
            onEdit={() => setEditorModel(createEditModel(todo))}
          />
        ))}
      </RowGroup>
    </ConfirmationSheet>
  );
}
