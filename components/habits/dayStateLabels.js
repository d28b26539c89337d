export const DAY_STATE_LABELS = {
  done: "done",
  extra: "done, not scheduled",
  missed: "missed",
  open: "not done yet",
  skipped: "rest day",
  unscheduled: "not scheduled",
};
