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

-- instr skips the notes without media before their JSON is parsed. The record in a conflict copy is
-- not validated, so only a value with the form of a media path counts.
CREATE VIEW mediaReferences (collection, recordId, mediaPath) AS
SELECT 'captures', id, mediaPath FROM captures WHERE mediaPath IS NOT NULL
UNION ALL
SELECT 'notes', notes.id, block.value ->> 'mediaPath' FROM notes, json_each(blocks) AS block
WHERE instr(blocks, '"media/') AND block.value ->> 'mediaPath' IS NOT NULL
UNION ALL
SELECT 'conflictCopies', copy.id, node.atom FROM conflictCopies AS copy, json_tree(record) AS node
WHERE node.key = 'mediaPath' AND node.atom GLOB 'media/????????-????-????-????-????????????.?*'
  AND substr(node.atom, 7) NOT GLOB '*[^a-z0-9.-]*';
`;
