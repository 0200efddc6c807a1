import isEqual from 'fast-deep-equal';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import CheckControl from 'components/CheckControl';
import IconButton from 'components/IconButton';
import LabelTag from 'components/LabelTag';
import getDueTag from 'components/todo/getDueTag';
import TouchTarget from 'components/TouchTarget';
import type { CalendarDate } from 'domain/calendarDate';
import type { Todo } from 'domain/todo';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  todo: Todo;
  today: CalendarDate;
  meetingTitle?: string;
  isNew?: boolean;
  hasAssigneeTag?: boolean;
  hasEditIcon?: boolean;
  onEdit: (todo: Todo) => void;
  /** Adds a checkbox. */
  onToggle?: (todo: Todo) => void;
  /** Adds a delete button. */
  onDelete?: (todo: Todo) => void;
};

function TodoRow({
  todo,
  today,
  meetingTitle,
  isNew,
  hasAssigneeTag = true,
  hasEditIcon,
  onEdit,
  onToggle,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { text, done } = todo;
  const assignee = todo.assignee ?? t('todos.unassigned');
  const dueTag = getDueTag(t, todo, today, meetingTitle !== undefined);
  const label = [t('todos.editItem', { text }), assignee, dueTag.text, meetingTitle]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.row}>
      {onToggle && <CheckControl label={text} isChecked={done} onPress={() => onToggle(todo)} />}
      <TouchTarget label={label} style={styles.content} onPress={() => onEdit(todo)}>
        <View style={styles.textLine}>
          <AppText
            category="bodyMedium"
            tone={done ? 'hint' : 'basic'}
            style={[layoutStyles.fill, done && layoutStyles.struckText]}
          >
            {text}
          </AppText>
          {hasEditIcon && <AppIcon icon={Pencil} tone="hint" size={18} />}
        </View>
        <View style={styles.tags}>
          {hasAssigneeTag && (
            <LabelTag icon={User} text={assignee} tone={todo.assignee ? 'basic' : 'hint'} />
          )}
          <LabelTag icon={Calendar} {...dueTag} />
          {isNew && <LabelTag text={t('todos.new')} tone="primary" />}
          {meetingTitle && (
            <AppText category="caption" tone="hint" numberOfLines={1} style={styles.meetingTitle}>
              {meetingTitle}
            </AppText>
          )}
        </View>
      </TouchTarget>
      {onDelete && (
        <IconButton
          icon={Trash}
          label={t('todos.deleteItem', { text })}
          variant="plain"
          tone="hint"
          style={styles.deleteButton}
          onPress={() => onDelete(todo)}
        />
      )}
    </View>
  );
}

export default memo(TodoRow, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, gap: 5, paddingVertical: 12 },
  textLine: { flexDirection: 'row', gap: 8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  meetingTitle: { flexGrow: 1, flexBasis: 72 },
  deleteButton: { alignSelf: 'flex-start', marginRight: -12 },
});
