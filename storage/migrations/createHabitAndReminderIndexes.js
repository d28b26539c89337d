export const CREATE_HABIT_AND_REMINDER_INDEXES = `
-- The expression is the log's day number; a query that repeats it reads only this index.
CREATE INDEX habitLogsByHabit ON habitLogs (habitId, unixepoch(date) / 86400, done, skipped);
CREATE INDEX remindersByLinkedItem ON reminders (linkedId) WHERE linkedId IS NOT NULL;
CREATE INDEX remindersByStatus ON reminders (repeat, completedAt, fireAt);
`;
