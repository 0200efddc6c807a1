import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import GroupLabel from 'components/GroupLabel';
import IconButton from 'components/IconButton';
import PanelList from 'components/PanelList';
import PlaceholderView from 'components/PlaceholderView';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import TodoRow from 'components/todo/TodoRow';
import { getDueGroup } from 'domain/grouping';
import type { Todo } from 'domain/todo';
import useActionRunner from 'hooks/useActionRunner';
import useQuery from 'hooks/useQuery';
import useRowRemoval from 'hooks/useRowRemoval';
import { useServices, useToday } from 'hooks/useRuntime';
import useTodoActions from 'hooks/useTodoActions';
import { formatOpenTodosText } from 'i18n/shareText';
import { setTodoDone } from 'services/todoService';
import AssigneeFilterBar from 'src/todos/AssigneeFilterBar';
import { openTodoAssigneesQuery, openTodosQuery } from 'stores/queries';

const PAGE_SIZE = 30;

export default function OpenTodosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const today = useToday();
  const runAction = useActionRunner();
  const removeRow = useRowRemoval();
  const { openEditSheetWithMeetingLink } = useTodoActions();
  const [selectedKey, setSelectedKey] = useState<string>();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filters = useQuery(openTodoAssigneesQuery, null);
  // Once the selected assignee has no open TODO left, the list shows everyone's again.
  const filter = filters.find(({ assigneeKey }) => assigneeKey === selectedKey);
  const entries = useQuery(openTodosQuery, { assigneeKey: filter?.assigneeKey, limit });

  const completeTodo = useCallback(
    ({ id }: Todo) =>
      removeRow({
        message: t('todos.markedDone'),
        apply: () => {
          setTodoDone(services, id, true);
          services.platform.triggerHaptic('success');
        },
        undo: () => setTodoDone(services, id, false),
      }),
    [removeRow, services, t],
  );

  function shareList(): Promise<void> {
    const allEntries = openTodosQuery.read(services, { assigneeKey: filter?.assigneeKey });
    const assigneeName = filter && (filter.assignee ?? t('todos.unassigned'));
    return services.platform.shareText(formatOpenTodosText(t, allEntries, today, assigneeName));
  }

  const dueGroups = entries.map(({ todo }) => getDueGroup(todo.dueDate, today));
  const sections = [...new Set(dueGroups)].map((group, groupIndex) => ({
    key: group,
    header: (
      <GroupLabel
        title={t(`todos.group.${group}`)}
        tone={group === 'overdue' ? 'danger' : 'hint'}
        isFirst={groupIndex === 0}
      />
    ),
    rows: entries
      .filter((_, index) => dueGroups[index] === group)
      .map(entry => (
        <TodoRow
          key={entry.todo.id}
          {...entry}
          today={today}
          onEdit={openEditSheetWithMeetingLink}
          onToggle={completeTodo}
        />
      )),
  }));
  const isEmpty = entries.length === 0;
  const placeholder = (
    <PlaceholderView
      illustration="checklist"
      title={t('todos.open.emptyTitle')}
      body={t('todos.open.emptyBody')}
    />
  );

  return (
    <ScreenLayout>
      <ScreenHeader title={t('todos.open.title')} onBack={navigation.goBack}>
        {!isEmpty && (
          <IconButton icon={Share} label={t('common.share')} onPress={() => runAction(shareList)} />
        )}
      </ScreenHeader>
      {!isEmpty && (
        <AssigneeFilterBar
          filters={filters}
          selectedKey={filter?.assigneeKey}
          onSelect={setSelectedKey}
        />
      )}
      <PanelList
        key={filter?.assigneeKey}
        sections={sections}
        footer={isEmpty ? placeholder : undefined}
        onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
      />
    </ScreenLayout>
  );
}
