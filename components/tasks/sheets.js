import { AddTaskSheet } from "./AddTaskSheet";
import { MoveTaskSheet } from "./MoveTaskSheet";
import { TaskSheet } from "./TaskSheet";

export const TASK_SHEETS = { addTask: AddTaskSheet, moveTask: MoveTaskSheet, task: TaskSheet };
