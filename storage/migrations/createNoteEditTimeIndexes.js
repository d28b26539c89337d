// The expression must match `NOTE_EDITED_AT` in `storage/noteLists.js`.
export const CREATE_NOTE_EDIT_TIME_INDEXES = `
DROP INDEX notesByCategory;
DROP INDEX notesByUpdatedAt;
CREATE INDEX notesByCategory ON notes (category, max(updatedAt, createdAt)) WHERE category IS NOT NULL;
CREATE INDEX notesByEditTime ON notes (max(updatedAt, createdAt));
`;
