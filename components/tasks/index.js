export { TaskDueRows } from "./TaskDueRows";
export { TaskLocationRows } from "./TaskLocationRows";
export { TaskRepeatRow } from "./TaskRepeatRow";
export { TaskRow } from "./TaskRow";
export { TaskTitleField } from "./TaskTitleField";
export { TypedDueRow } from "./TypedDueRow";
