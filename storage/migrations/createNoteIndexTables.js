// These tables are derived from `notes` by `storage/noteIndex.js`, and never sync.
export const CREATE_NOTE_INDEX_TABLES = `
CREATE TABLE noteSummaries (id TEXT PRIMARY KEY, titleKey TEXT NOT NULL, excerpt TEXT NOT NULL);
CREATE INDEX noteSummariesByTitleKey ON noteSummaries (titleKey, id);

CREATE TABLE noteLinks (
  fromNoteId TEXT NOT NULL,
  titleKey TEXT NOT NULL,
  toNoteId TEXT,
  PRIMARY KEY (fromNoteId, titleKey)
) WITHOUT ROWID;
CREATE INDEX noteLinksByTarget ON noteLinks (toNoteId);
CREATE INDEX noteLinksByTitleKey ON noteLinks (titleKey, toNoteId);
CREATE INDEX noteLinksByFormerTitle ON noteLinks (titleKey, toNoteId) WHERE fromNoteId = toNoteId;
`;
