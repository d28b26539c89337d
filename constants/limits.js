/** Maximum text lengths, in code points. The server enforces the same values. */
export const MAX_LENGTH = {
  projectTitle: 120,
  harvestReflection: 2000,
  branchName: 80,
  taskTitle: 200,
  noteTitle: 150,
  habitName: 200,
  reminderText: 500,
  calendarBlockTitle: 200,
};

/** A field shows its counter from this share of its maximum length. */
export const LENGTH_COUNTER_RATIO = 0.8;

export const MAX_RECORD_BYTES = 1_000_000;
export const MAX_RECORDING_SECONDS = 600;
export const MAX_AUDIO_LEVEL_COUNT = 48;
export const MIN_FOCUS_MINUTES = 5;
export const MAX_FOCUS_MINUTES = 90;
export const PROJECT_PAGE_SIZE = 24;
