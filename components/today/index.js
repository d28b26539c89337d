export { AgendaList } from "./AgendaList";
export { TodayCard } from "./TodayCard";
export { UpcomingBlockCard } from "./UpcomingBlockCard";
