export const CREATE_SYNC_TABLES = `
-- One row: the owner of this database.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  displayName TEXT NOT NULL,
  email TEXT NOT NULL,
  deviceId TEXT NOT NULL,
  aiProvider TEXT NOT NULL DEFAULT 'none',
  aiKeyRef TEXT,
  lastSyncAt TEXT
);

-- A record or tombstone is pending while it has a row here, and synced otherwise.
CREATE TABLE pendingChanges (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  baseUpdatedAt TEXT,
  rejectionMessage TEXT,
  UNIQUE (collection, id)
);

-- A deleted record leaves its own table, so reads need no filter for deleted rows.
CREATE TABLE tombstones (
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (collection, id)
) WITHOUT ROWID;
`;
