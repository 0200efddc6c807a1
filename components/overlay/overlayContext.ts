import { createContext, type ReactElement } from 'react';

export type SnackbarMessage = { text: string; onUndo?: () => void };

export type OverlayControls = {
  /** Replaces the content if a sheet is open. */
  openSheet: (content: ReactElement) => void;
  closeSheet: () => void;
  /** Closes the sheet and calls `onClosed`, after a question if the sheet has a draft. */
  dismissSheet: (onClosed?: () => void) => void;
  setSheetHasDraft: (hasDraft: boolean) => void;
  /** Null hides the snackbar. */
  showSnackbar: (message: SnackbarMessage | null) => void;
};

export const OverlayContext = createContext<OverlayControls | null>(null);
export const SnackbarContext = createContext<SnackbarMessage | null>(null);
