export const GUTTER = 16;
export const SHEET_GUTTER = 20;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;
export const RADIUS = { input: 14, card: 16, sheet: 24, pill: 999 };
export const PROGRESS_ANIMATION_MS = 400;
export const SHEET_TRANSITION_MS = 220;
/** A tap this soon after another can be the second half of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
