export const CREATE_CALENDAR_INDEXES = `
CREATE INDEX calendarBlocksByEnd ON calendarBlocks (repeatWeekly, "end", start);
CREATE INDEX calendarBlocksByTask ON calendarBlocks (taskId);
CREATE INDEX calendarBlocksByHabit ON calendarBlocks (habitId);
CREATE INDEX focusSessionsByStartTime ON focusSessions (startedAt);
`;
