import { useNavigation, usePreventRemove } from '@react-navigation/native';

import DiscardConfirmationSheet from 'components/overlay/DiscardConfirmationSheet';
import useOverlay from 'hooks/useOverlay';

/**
 * While `hasDraft`, asks before the user leaves the screen. Returns a function that asks the same
 * question before another action that would discard the draft.
 */
export default function useDraftGuard(hasDraft: boolean): (action: () => void) => void {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();

  function confirmDiscard(action: () => void): void {
    if (hasDraft) {
      openSheet(<DiscardConfirmationSheet onDiscard={action} />);
    } else {
      action();
    }
  }

  usePreventRemove(hasDraft, ({ data: { action } }) => {
    // Only the app resets the stack, after it has stored the screen's input.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      confirmDiscard(() => navigation.dispatch(action));
    }
  });

  return confirmDiscard;
}
