import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Todo } from 'domain/todo';
import { useServices } from 'hooks/useRuntime';

/** Returns the ids of the AI TODOs that arrived last, and signals each arrival to the user. */
export default function useNewTodos(todos: Todo[]): string[] {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [knownIds] = useState(() => new Set(todos.map(todo => todo.id)));
  const [newIds, setNewIds] = useState<string[]>([]);

  // A layout effect, so that a new row is marked before its first frame and can slide in.
  useLayoutEffect(() => {
    const arrivals = todos.filter(todo => todo.source === 'ai' && !knownIds.has(todo.id));
    if (arrivals.length > 0) {
      arrivals.forEach(todo => knownIds.add(todo.id));
      setNewIds(arrivals.map(todo => todo.id));
      platform.triggerHaptic('light');
      AccessibilityInfo.announceForAccessibility(
        arrivals.map(({ text }) => t('live.pane.newTodo', { text })).join('\n'),
      );
    }
  }, [knownIds, platform, t, todos]);

  return newIds;
}
