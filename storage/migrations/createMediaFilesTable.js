export const CREATE_MEDIA_FILES_TABLE = `
-- The media files that this device holds or needs. A row with a transfer is in the queue, and is
-- due from dueTime on, in milliseconds since 1970.
CREATE TABLE mediaFiles (
  mediaPath TEXT PRIMARY KEY,
  transfer TEXT CHECK (transfer IN ('upload', 'download')),
  dueTime INTEGER NOT NULL DEFAULT 0,
  failureCount INTEGER NOT NULL DEFAULT 0,
  rejectionMessage TEXT,
  unreferencedSince TEXT
);
CREATE INDEX mediaFilesByTransfer ON mediaFiles (transfer DESC, dueTime) WHERE transfer IS NOT NULL;

-- Derived from the records by storage/mediaReferences.js.
CREATE TABLE mediaReferences (
  collection TEXT NOT NULL,
  recordId TEXT NOT NULL,
  mediaPath TEXT NOT NULL,
  PRIMARY KEY (collection, recordId, mediaPath)
) WITHOUT ROWID;
`;
