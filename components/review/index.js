export { ReviewLink } from "./ReviewLink";
export { WeeklyReview } from "./WeeklyReview";
export { WeekSwitcher } from "./WeekSwitcher";
