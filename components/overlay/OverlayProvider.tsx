import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import BottomSheet from 'components/overlay/BottomSheet';
import DiscardConfirmationSheet from 'components/overlay/DiscardConfirmationSheet';
import {
  OverlayContext,
  type OverlayControls,
  SnackbarContext,
  type SnackbarMessage,
} from 'components/overlay/overlayContext';
import { layoutStyles } from 'styles/layoutStyles';

const SNACKBAR_DURATION_MS = 7000;

type Sheet = {
  key: number;
  content: ReactElement;
  isOpen: boolean;
  /** Set while the user is asked whether to discard the draft in `content`. */
  onDiscard?: () => void;
};

/** Owns the app's one sheet and one snackbar. iOS cannot present a modal while another closes. */
export default function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [messages, setMessages] = useState<SnackbarMessage[]>([]);
  const snackbar = messages.at(-1) ?? null;
  const hasDraftRef = useRef(false);

  const controls = useMemo((): OverlayControls => {
    function closeSheet(): void {
      Keyboard.dismiss();
      setSheet(current => current && { ...current, isOpen: false });
    }
    return {
      openSheet: content => {
        Keyboard.dismiss();
        hasDraftRef.current = false;
        // The sheet's action could invalidate the snackbar's Undo.
        setMessages([]);
        setSheet(current => ({ key: (current?.key ?? 0) + 1, content, isOpen: true }));
      },
      closeSheet,
      dismissSheet: onClosed => {
        const onDiscard = (): void => {
          closeSheet();
          onClosed?.();
        };
        if (hasDraftRef.current) {
          Keyboard.dismiss();
          setSheet(current => current && { ...current, onDiscard });
        } else {
          onDiscard();
        }
      },
      setSheetHasDraft: hasDraft => {
        hasDraftRef.current = hasDraft;
      },
      showSnackbar: message =>
        setMessages(current => [...current.filter(({ onUndo }) => onUndo), message]),
      popSnackbar: () => setMessages(current => current.slice(0, -1)),
    };
  }, []);

  useEffect(() => {
    if (snackbar) {
      const timeout = setTimeout(() => setMessages([]), SNACKBAR_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [snackbar]);

  function keepEditing(): void {
    setSheet(current => current && { ...current, onDiscard: undefined });
  }

  return (
    <OverlayContext value={controls}>
      <SnackbarContext value={snackbar}>
        {/* If the view could be flattened, toggling aria-hidden would reparent the native stack. */}
        <View collapsable={false} aria-hidden={sheet?.isOpen} style={layoutStyles.fill}>
          {children}
        </View>
      </SnackbarContext>
      {sheet && (
        <BottomSheet
          isOpen={sheet.isOpen}
          contentKey={sheet.onDiscard ? 'discard' : String(sheet.key)}
          onDismiss={sheet.onDiscard ? keepEditing : () => controls.dismissSheet()}
          onClosed={() => setSheet(null)}
        >
          <View key={sheet.key} style={sheet.onDiscard ? layoutStyles.hidden : layoutStyles.shrink}>
            {sheet.content}
          </View>
          {sheet.onDiscard && (
            <DiscardConfirmationSheet onDiscard={sheet.onDiscard} onKeepEditing={keepEditing} />
          )}
        </BottomSheet>
      )}
    </OverlayContext>
  );
}
