import { HabitFormSheet } from "./HabitFormSheet";

export const HABIT_SHEETS = { habitForm: HabitFormSheet };
