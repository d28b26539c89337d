// Tables and columns have the names of the wire format, so a row needs no renaming.
// Records arrive in any order, so no table has a foreign key or a unique constraint on content.
const RECORD_COLUMNS = "id TEXT PRIMARY KEY, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL";

export const CREATE_RECORD_TABLES = `
CREATE TABLE projects (
  ${RECORD_COLUMNS},
  title TEXT NOT NULL,
  harvestedAt TEXT,
  archivedAt TEXT,
  w5h1 TEXT NOT NULL,
  harvestReflection TEXT,
  strategy TEXT NOT NULL
);

CREATE TABLE resources (
  ${RECORD_COLUMNS},
  projectId TEXT NOT NULL,
  kind TEXT NOT NULL,
  url TEXT,
  noteId TEXT,
  label TEXT NOT NULL
);
CREATE INDEX resourcesByProject ON resources (projectId);
CREATE INDEX resourcesByNote ON resources (noteId) WHERE noteId IS NOT NULL;

CREATE TABLE branches (
  ${RECORD_COLUMNS},
  projectId TEXT NOT NULL,
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL
);
CREATE INDEX branchesByProject ON branches (projectId);

CREATE TABLE tasks (
  ${RECORD_COLUMNS},
  projectId TEXT,
  branchId TEXT,
  title TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  done INTEGER NOT NULL,
  doneAt TEXT,
  dueDate TEXT,
  dueAt TEXT,
  repeat TEXT NOT NULL,
  repeatAnchorDate TEXT,
  description TEXT NOT NULL
);
CREATE INDEX tasksByProject ON tasks (projectId, branchId, done, "order");
CREATE INDEX tasksByActivity ON tasks (projectId, updatedAt);
CREATE INDEX openTasksByDue ON tasks (coalesce(dueAt, dueDate), createdAt, dueAt, dueDate, projectId, done)
  WHERE done = 0;
CREATE INDEX doneTasksByTime ON tasks (doneAt, projectId) WHERE done = 1;

CREATE TABLE captures (
  ${RECORD_COLUMNS},
  kind TEXT NOT NULL,
  status TEXT NOT NULL,
  sortedToType TEXT,
  sortedToId TEXT,
  url TEXT,
  mediaPath TEXT,
  mediaRemoteUrl TEXT,
  durationSec INTEGER,
  audioLevels TEXT NOT NULL,
  text TEXT
);
CREATE INDEX capturesByStatus ON captures (status, createdAt);
CREATE INDEX sortedCapturesByTime ON captures (status, updatedAt) WHERE status = 'sorted';
CREATE INDEX capturesByTarget ON captures (sortedToId) WHERE sortedToId IS NOT NULL;

CREATE TABLE notes (
  ${RECORD_COLUMNS},
  title TEXT NOT NULL,
  category TEXT,
  projectId TEXT,
  links TEXT NOT NULL,
  blocks TEXT NOT NULL
);
CREATE INDEX notesByProject ON notes (projectId) WHERE projectId IS NOT NULL;
-- The expression must match NOTE_EDITED_AT in storage/noteLists.js.
CREATE INDEX notesByCategory ON notes (category, max(updatedAt, createdAt)) WHERE category IS NOT NULL;
CREATE INDEX notesByEditTime ON notes (max(updatedAt, createdAt));
CREATE INDEX notesByActivity ON notes (projectId, updatedAt) WHERE projectId IS NOT NULL;

CREATE TABLE habits (
  ${RECORD_COLUMNS},
  name TEXT NOT NULL,
  weekdays TEXT NOT NULL,
  remindAt TEXT,
  projectId TEXT,
  archived INTEGER NOT NULL,
  startDate TEXT,
  scheduleHistory TEXT NOT NULL
);
CREATE INDEX habitsByActivity ON habits (projectId, updatedAt);

CREATE TABLE habitLogs (
  ${RECORD_COLUMNS},
  habitId TEXT NOT NULL,
  date TEXT NOT NULL,
  done INTEGER NOT NULL,
  skipped INTEGER NOT NULL
);
-- The expression is the log's day number; a query that repeats it reads only this index.
CREATE INDEX habitLogsByHabit ON habitLogs (habitId, unixepoch(date) / 86400, done, skipped);

CREATE TABLE reminders (
  ${RECORD_COLUMNS},
  text TEXT NOT NULL,
  fireAt TEXT NOT NULL,
  repeat TEXT NOT NULL,
  timeZone TEXT,
  linkedType TEXT,
  linkedId TEXT,
  completedAt TEXT,
  snoozedUntil TEXT
);
CREATE INDEX remindersByLinkedItem ON reminders (linkedId) WHERE linkedId IS NOT NULL;
CREATE INDEX remindersByStatus ON reminders (repeat, completedAt, fireAt);

CREATE TABLE calendarBlocks (
  ${RECORD_COLUMNS},
  title TEXT NOT NULL,
  start TEXT NOT NULL,
  "end" TEXT NOT NULL,
  timeZone TEXT,
  repeatWeekly INTEGER NOT NULL,
  repeatUntil TEXT,
  excludedDates TEXT NOT NULL,
  taskId TEXT,
  habitId TEXT
);
CREATE INDEX calendarBlocksByEnd ON calendarBlocks (repeatWeekly, "end", start);
CREATE INDEX calendarBlocksByTask ON calendarBlocks (taskId);
CREATE INDEX calendarBlocksByHabit ON calendarBlocks (habitId);

CREATE TABLE focusSessions (
  ${RECORD_COLUMNS},
  projectId TEXT NOT NULL,
  taskId TEXT,
  plannedMin INTEGER NOT NULL,
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  completed INTEGER NOT NULL,
  pointsAwarded INTEGER NOT NULL
);
CREATE INDEX focusSessionsByProject ON focusSessions (projectId, completed, pointsAwarded, plannedMin);
CREATE INDEX focusSessionsByStartTime ON focusSessions (startedAt);
CREATE INDEX focusSessionsByActivity ON focusSessions (projectId, startedAt);

CREATE TABLE coachAdvice (
  ${RECORD_COLUMNS},
  text TEXT NOT NULL,
  basis TEXT NOT NULL,
  dismissed INTEGER NOT NULL
);

CREATE TABLE conflictCopies (
  ${RECORD_COLUMNS},
  collection TEXT NOT NULL,
  recordId TEXT NOT NULL,
  record TEXT NOT NULL
);
CREATE INDEX conflictCopiesByRecord ON conflictCopies (recordId);
`;
