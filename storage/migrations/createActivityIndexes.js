export const CREATE_ACTIVITY_INDEXES = `
CREATE INDEX openTasksByDue ON tasks (coalesce(dueAt, dueDate), createdAt, dueAt, dueDate, projectId, done)
  WHERE done = 0;
CREATE INDEX doneTasksByTime ON tasks (doneAt, projectId) WHERE done = 1;
CREATE INDEX tasksByActivity ON tasks (projectId, updatedAt);
CREATE INDEX notesByActivity ON notes (projectId, updatedAt) WHERE projectId IS NOT NULL;
CREATE INDEX focusSessionsByActivity ON focusSessions (projectId, startedAt);
CREATE INDEX habitsByActivity ON habits (projectId, updatedAt);
`;
