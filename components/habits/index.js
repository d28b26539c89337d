export { HabitDetail } from "./HabitDetail";
export { HabitIllustration } from "./HabitIllustration";
export { HabitList } from "./HabitList";
