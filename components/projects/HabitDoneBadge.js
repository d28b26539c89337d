import Droplets from "lucide-react-native/icons/droplets";

import { HABIT_DONE_LABEL } from "../../domain/projectText";
import { useHasHabitDoneToday } from "../../hooks/habits/habitQueries";
import { Badge } from "../ui";

/** Shows that a habit linked to the project is done today; renders nothing otherwise. */
export function HabitDoneBadge({ projectId }) {
  if (!useHasHabitDoneToday(projectId)) return null;
  return <Badge icon={Droplets} label={HABIT_DONE_LABEL} tone="habit" />;
}
