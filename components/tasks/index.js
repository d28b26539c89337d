export { TaskDueRows } from "./TaskDueRows";
export { TaskLocationRows } from "./TaskLocationRows";
export { TaskRow } from "./TaskRow";
