import Droplets from "lucide-react-native/icons/droplets";

import { useHasHabitDoneToday } from "../../hooks/habits/habitQueries";
import { Badge } from "../ui";

/** Shows that a habit linked to the project is done today; renders nothing otherwise. */
export function HabitDoneBadge({ projectId, style }) {
  if (!useHasHabitDoneToday(projectId)) return null;
  return <Badge icon={Droplets} label="Watered today" style={style} tone="habit" />;
}
