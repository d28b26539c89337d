export { CoachCard } from "./CoachCard";
export { CoachSection } from "./CoachSection";
