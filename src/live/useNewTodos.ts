import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Todo } from 'domain/todo';
import useAnnouncement from 'hooks/useAnnouncement';
import { useServices } from 'hooks/useRuntime';

/** Returns the ids of the AI TODOs that were added last, and signals them to the user. */
export default function useNewTodos(todos: Todo[]): string[] {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [knownIds] = useState(() => new Set(todos.map(todo => todo.id)));
  const [newTodos, setNewTodos] = useState<Todo[]>([]);
  useAnnouncement(newTodos.map(({ text }) => t('live.pane.newTodo', { text })).join('\n'));

  // A layout effect, so that a new row is marked before its first frame and can slide in.
  useLayoutEffect(() => {
    const addedTodos = todos.filter(todo => todo.source === 'ai' && !knownIds.has(todo.id));
    if (addedTodos.length > 0) {
      addedTodos.forEach(todo => knownIds.add(todo.id));
      setNewTodos(addedTodos);
      platform.triggerHaptic('light');
    }
  }, [knownIds, platform, todos]);

  return newTodos.map(todo => todo.id);
}
