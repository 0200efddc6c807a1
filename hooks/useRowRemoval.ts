import { useCallback, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from 'constants/layout';
import useActionRunner from 'hooks/useActionRunner';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';

type Removal = { message: string; apply: () => void; undo: () => void };

/**
 * Returns a function that removes a row from a list and offers Undo. It ignores the second half
 * of a double tap, which would hit the row that has moved up.
 */
export default function useRowRemoval(): (removal: Removal) => void {
  const { clock } = useServices();
  const runAction = useActionRunner();
  const { showSnackbar } = useOverlay();
  const lastRemovalMsRef = useRef(-Infinity);

  return useCallback(
    ({ message, apply, undo }) => {
      if (clock.getMonotonicMs() - lastRemovalMsRef.current < DOUBLE_TAP_INTERVAL_MS) {
        return;
      }
      lastRemovalMsRef.current = clock.getMonotonicMs();
      void runAction(() => {
        apply();
        showSnackbar({ text: message, onUndo: () => runAction(undo) });
      });
    },
    [clock, runAction, showSnackbar],
  );
}
