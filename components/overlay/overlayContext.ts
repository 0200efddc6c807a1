import { createContext, type ReactElement } from 'react';

export type SnackbarMessage = { text: string; onUndo?: () => void };

export type OverlayControls = {
  /** Replaces the content if a sheet is open. */
  openSheet: (content: ReactElement) => void;
  closeSheet: () => void;
  /** Closes the sheet and calls `onClosed`, after a question if the sheet has a draft. */
  dismissSheet: (onClosed?: () => void) => void;
  setSheetHasDraft: (hasDraft: boolean) => void;
  showSnackbar: (message: SnackbarMessage) => void;
  /** Removes the current message. The Undo of the action before it becomes available again. */
  popSnackbar: () => void;
};

export const OverlayContext = createContext<OverlayControls | null>(null);
export const SnackbarContext = createContext<SnackbarMessage | null>(null);
