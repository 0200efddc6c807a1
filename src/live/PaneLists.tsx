import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import LabelTag from 'components/LabelTag';
import SegmentedControl from 'components/SegmentedControl';
import TodoRow from 'components/todo/TodoRow';
import { GUTTER, MIN_TOUCH_SIZE } from 'constants/layout';
import type { Todo } from 'domain/todo';
import useQuery from 'hooks/useQuery';
import { useServices, useToday } from 'hooks/useRuntime';
import useTodoActions from 'hooks/useTodoActions';
import AgendaRow from 'src/live/AgendaRow';
import CheckNowButton from 'src/live/CheckNowButton';
import PaneList from 'src/live/PaneList';
import SlideInView from 'src/live/SlideInView';
import useNewTodos from 'src/live/useNewTodos';
import { agendaQuery, carriedOverTodosQuery, todosQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

type Tab = 'todos' | 'agenda' | 'carriedOver';
type Props = {
  meetingId: string;
  seriesId: string;
  startedAt: string;
  onEdit: (todo: Todo) => void;
};

/** The meeting's TODOs, and tabs for its agenda and for open TODOs of earlier meetings. */
function PaneLists({ meetingId, seriesId, startedAt, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isAiConfigured = useServices().analysisClient !== null;
  const { deleteWithUndo, toggleTodo } = useTodoActions();
  const todos = useQuery(todosQuery, { meetingId });
  const agenda = useQuery(agendaQuery, { meetingId });
  const carriedOverTodos = useQuery(carriedOverTodosQuery, { seriesId, startedAt });
  const newTodoIds = useNewTodos(todos);
  const [selectedTab, setSelectedTab] = useState<Tab>('todos');

  const tabs: { value: Tab; title: string }[] = [
    { value: 'todos', title: t('live.pane.todosTab', { total: todos.length }) },
  ];
  if (agenda.length > 0) {
    const done = agenda.filter(item => item.done).length;
    tabs.push({ value: 'agenda', title: t('live.pane.agendaTab', { done, total: agenda.length }) });
  }
  if (seriesId !== meetingId) {
    const total = carriedOverTodos.filter(todo => !todo.done).length;
    tabs.push({ value: 'carriedOver', title: t('live.pane.carriedOverTab', { total }) });
  }
  const hasTabs = tabs.length > 1;

  function renderTodo(todo: Todo): ReactElement {
    const isNew = newTodoIds.includes(todo.id);
    const row = (
      <TodoRow
        key={todo.id}
        todo={todo}
        today={today}
        isNew={isNew}
        onEdit={onEdit}
        onDelete={deleteWithUndo}
      />
    );
    return isNew ? <SlideInView key={todo.id}>{row}</SlideInView> : row;
  }

  return (
    <>
      {hasTabs ? (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('live.pane.tabs')}
            options={tabs}
            selectedValue={selectedTab}
            onChange={setSelectedTab}
          />
        </View>
      ) : (
        <View style={[layoutStyles.row, styles.header]}>
          <AppText role="heading" category="subheading">
            {t('live.pane.todos')}
          </AppText>
          <LabelTag text={String(todos.length)} hasTabularFigures />
          <View style={layoutStyles.fill} />
          <CheckNowButton meetingId={meetingId} />
        </View>
      )}
      {selectedTab === 'todos' && (
        <PaneList
          rows={todos.map(renderTodo).reverse()}
          emptyText={t(isAiConfigured ? 'live.pane.empty' : 'live.pane.emptyWithoutAi')}
          header={
            hasTabs ? (
              <View style={styles.listAction}>
                <CheckNowButton meetingId={meetingId} />
              </View>
            ) : undefined
          }
        />
      )}
      {selectedTab === 'agenda' && (
        <PaneList
          rows={agenda.map(item => (
            <AgendaRow key={item.position} item={item} />
          ))}
        />
      )}
      {selectedTab === 'carriedOver' && (
        <PaneList
          rows={carriedOverTodos.map(todo => (
            <TodoRow
              key={todo.id}
              todo={todo}
              today={today}
              onEdit={onEdit}
              onToggle={toggleTodo}
            />
          ))}
          emptyText={t('live.pane.carriedOverEmpty')}
        />
      )}
    </>
  );
}

export default memo(PaneLists);

const styles = StyleSheet.create({
  listAction: { alignSelf: 'flex-end', marginBottom: -12 },
  tabs: { paddingHorizontal: GUTTER, paddingBottom: 2 },
  header: {
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -8,
    marginBottom: -6,
    paddingHorizontal: GUTTER,
  },
});
