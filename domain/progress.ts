import type { Todo } from './todo';

export type Progress = { doneCount: number; totalCount: number };

export function calculateProgress(todos: Todo[]): Progress {
  const countedTodos = todos.filter(todo => !todo.dismissed);
  return {
    doneCount: countedTodos.filter(todo => todo.done).length,
    totalCount: countedTodos.length,
  };
}

/** Returns a whole percentage, or 0 when there are no TODOs. */
export function getCompletionRate({ doneCount, totalCount }: Progress): number {
  // Dividing first would round 23/40 down to 57.
  return totalCount === 0 ? 0 : Math.round((doneCount * 100) / totalCount);
}

export function formatProgress(progress: Progress): string {
  return progress.totalCount === 0
    ? '—'
    : `${progress.doneCount}/${progress.totalCount} · ${getCompletionRate(progress)}%`;
}
