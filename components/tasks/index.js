export { TaskDueRows } from "./TaskDueRows";
export { TaskLocationRows } from "./TaskLocationRows";
export { TaskRepeatRow } from "./TaskRepeatRow";
export { TaskRow } from "./TaskRow";
export { TypedDueRow } from "./TypedDueRow";
