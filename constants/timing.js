export const SIGN_IN_TIMEOUT_MS = 15_000;
export const REQUEST_TIMEOUT_MS = 60_000;
export const SYNC_DEBOUNCE_MS = 400;
export const AUTOSAVE_DEBOUNCE_MS = 400;
export const UNDO_DURATION_MS = 8000;
export const TOAST_DURATION_MS = 4000;
export const DOUBLE_TAP_TIMEOUT_MS = 350;
export const SKELETON_DELAY_MS = 200;
