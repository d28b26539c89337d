export const NOTE_PAGE_SIZE = 30;
export const BACKLINK_PAGE_SIZE = 10;
export const NOTE_SUGGESTION_COUNT = 20;
export const SEARCH_GROUP_SIZE = 5;
export const SEARCH_PAGE_SIZE = 30;
export const MAX_CATEGORY_LENGTH = 80;

/** The `id` parameter of `/notes/[id]` that opens a note which is not stored yet. */
export const NEW_NOTE_PARAMETER = "new";
