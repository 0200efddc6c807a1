import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PanelList from 'components/PanelList';
import PlaceholderView from 'components/PlaceholderView';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import TodoRow from 'components/todo/TodoRow';
import { groupByAssignee } from 'domain/grouping';
import useQuery from 'hooks/useQuery';
import { useToday } from 'hooks/useRuntime';
import useScreenMeeting from 'hooks/useScreenMeeting';
import useTodoActions from 'hooks/useTodoActions';
import type { ScreenProps } from 'navigation/types';
import AssigneeHeader from 'src/summary/AssigneeHeader';
import SummaryStatistics from 'src/summary/SummaryStatistics';
import { todosQuery } from 'stores/queries';

export default function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactElement | null {
  const { meetingId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { openEditSheet, toggleTodo } = useTodoActions();
  const meeting = useScreenMeeting(meetingId);
  const todos = useQuery(todosQuery, { meetingId });
  if (!meeting) {
    return null;
  }

  const sections = groupByAssignee(todos).map(group => ({
    key: `assignee:${group.assignee ?? ''}`,
    header: <AssigneeHeader {...group} />,
    rows: group.todos.map(todo => (
      <TodoRow
        key={todo.id}
        todo={todo}
        today={today}
        hasAssigneeTag={todo.assignee !== group.assignee}
        onEdit={openEditSheet}
        onToggle={toggleTodo}
      />
    )),
  }));
  const placeholder = (
    <PlaceholderView
      illustration="checklist"
      title={t('summary.emptyTitle')}
      body={t('summary.emptyBody')}
    />
  );
  return (
    <ScreenLayout>
      <ScreenHeader title={t('summary.title')} onBack={navigation.goBack} />
      <PanelList
        header={<SummaryStatistics meeting={meeting} todos={todos} today={today} />}
        sections={sections}
        footer={todos.length === 0 ? placeholder : undefined}
      />
    </ScreenLayout>
  );
}
