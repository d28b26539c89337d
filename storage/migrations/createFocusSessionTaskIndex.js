export const CREATE_FOCUS_SESSION_TASK_INDEX = `
CREATE INDEX focusSessionsByTask ON focusSessions (taskId) WHERE taskId IS NOT NULL;
`;
