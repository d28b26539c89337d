export { CalendarToolbar } from "./CalendarToolbar";
export { DayHeader } from "./DayHeader";
export { LinkedBlocks } from "./LinkedBlocks";
export { OccurrenceGroup } from "./OccurrenceGroup";
export { TimeGrid } from "./TimeGrid";
export { WeekHeader } from "./WeekHeader";
