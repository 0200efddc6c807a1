import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from 'components/AppText';
import GroupLabel from 'components/GroupLabel';
import LinkButton from 'components/LinkButton';
import PanelList, { type PanelSection } from 'components/PanelList';
import TodoRow from 'components/todo/TodoRow';
import type { Meeting } from 'domain/meeting';
import type { WrapUp, WrapUpSection } from 'domain/wrapUp';
import useQuery from 'hooks/useQuery';
import { useToday } from 'hooks/useRuntime';
import useTodoActions from 'hooks/useTodoActions';
import useItemEditor from 'src/wrapUp/useItemEditor';
import WrapUpItemRow from 'src/wrapUp/WrapUpItemRow';
import WrapUpSectionHeader from 'src/wrapUp/WrapUpSectionHeader';
import { carriedOverTodosQuery, todosQuery } from 'stores/queries';

type Props = {
  meeting: Meeting;
  wrapUp: WrapUp;
  header: ReactElement;
  onStartFollowUp: () => void;
};

/** Until a wrap-up has been generated, only the TODO list is displayed. */
export default function WrapUpSections({
  meeting,
  wrapUp,
  header,
  onStartFollowUp,
}: Props): ReactElement {
  const { id: meetingId, seriesId, startedAt } = meeting;
  const { t } = useTranslation();
  const today = useToday();
  const todos = useQuery(todosQuery, { meetingId });
  const carriedOverTodos = useQuery(carriedOverTodosQuery, { seriesId, startedAt });
  const { openAddSheet, openEditSheet, openEditSheetWithMeetingLink, toggleTodo } =
    useTodoActions();
  const { addItem, editItem } = useItemEditor();

  function createSection(
    section: WrapUpSection | 'todos',
    rows: ReactElement[],
    onAdd: () => void,
  ): PanelSection {
    const emptyRow = (
      <AppText key="empty" category="callout" tone="hint" style={styles.emptyText}>
        {t(`wrapUp.emptySection.${section}`)}
      </AppText>
    );
    return {
      key: section,
      header: <WrapUpSectionHeader section={section} itemCount={rows.length} onAdd={onAdd} />,
      rows: rows.length > 0 ? rows : [emptyRow],
    };
  }

  function createItemSection(section: WrapUpSection): PanelSection {
    const rows = wrapUp[section].map((text, index) => (
      <WrapUpItemRow
        key={index}
        text={text}
        ordinal={section === 'nextAgenda' ? index + 1 : undefined}
        onPress={() => editItem({ meetingId, section, index, text })}
      />
    ));
    return createSection(section, rows, () => addItem({ meetingId, section, index: rows.length }));
  }

  const todoRows = todos.map(todo => (
    <TodoRow key={todo.id} todo={todo} today={today} onEdit={openEditSheet} onToggle={toggleTodo} />
  ));
  const todoSections = [createSection('todos', todoRows, () => openAddSheet(meetingId))];
  if (carriedOverTodos.length > 0) {
    todoSections.push({
      key: 'carriedOver',
      header: <GroupLabel title={t('wrapUp.section.carriedOver')} />,
      rows: carriedOverTodos.map(todo => (
        <TodoRow
          key={todo.id}
          todo={todo}
          today={today}
          onEdit={openEditSheetWithMeetingLink}
          onToggle={toggleTodo}
        />
      )),
    });
  }
  if (!wrapUp.generatedAt) {
    return <PanelList header={header} sections={todoSections} />;
  }

  const agendaSection = createItemSection('nextAgenda');
  agendaSection.rows.push(
    <LinkButton
      key="followUp"
      icon={CornerDownRight}
      title={t('wrapUp.followUp')}
      onPress={onStartFollowUp}
    />,
  );
  return (
    <PanelList
      header={header}
      sections={[
        createItemSection('decisions'),
        createItemSection('pending'),
        ...todoSections,
        agendaSection,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: 12 },
});
