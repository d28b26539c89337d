export { HabitDoneBadge } from "./HabitDoneBadge";
export { ProjectGrid } from "./ProjectGrid";
export { ProjectListEmptyState } from "./ProjectListEmptyState";
export { ProjectPickerRow } from "./ProjectPickerRow";
export { ProjectStats } from "./ProjectStats";
export { StageFilter } from "./StageFilter";
