import { AddTaskSheet } from "./AddTaskSheet";
import { MoveTaskSheet } from "./MoveTaskSheet";
import { TaskFormSheet } from "./TaskFormSheet";
import { TaskSheet } from "./TaskSheet";

export const TASK_SHEETS = {
  addTask: AddTaskSheet,
  moveTask: MoveTaskSheet,
  task: TaskSheet,
  taskForm: TaskFormSheet,
};
