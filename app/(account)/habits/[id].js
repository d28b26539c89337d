import Ellipsis from "lucide-react-native/icons/ellipsis";

import { HabitDetail } from "../../../components/habits";
import {
  getHeaderTitle,
  IconButton,
  NavigationHeader,
  QueryBoundary,
  Screen,
} from "../../../components/ui";
import { useHabitDetailController } from "../../../hooks/habits/useHabitDetailController";

export default function HabitScreen() {
  const { detailQuery, habit, openHabitMenu, openDayMenu, restoreHabit } =
    useHabitDetailController();
  const title = getHeaderTitle(habit?.name, "Habit");
  const menuButton = habit && (
    <IconButton icon={Ellipsis} label="Habit menu" onPress={openHabitMenu} />
  );

  return (
    <Screen header={<NavigationHeader action={menuButton} title={title} />}>
      <QueryBoundary query={detailQuery}>
        {(detail) => (
          <HabitDetail detail={detail} onPressDay={openDayMenu} onRestore={restoreHabit} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
