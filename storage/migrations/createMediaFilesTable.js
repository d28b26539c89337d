export const CREATE_MEDIA_FILES_TABLE = `
-- The media files that this device holds or needs. A row with a transfer is in the queue.
CREATE TABLE mediaFiles (
  mediaPath TEXT PRIMARY KEY,
  transfer TEXT CHECK (transfer IN ('upload', 'download')),
  rejectionMessage TEXT,
  unreferencedSince TEXT
);
CREATE INDEX mediaFilesByTransfer ON mediaFiles (transfer) WHERE transfer IS NOT NULL;
`;
