import Ellipsis from "lucide-react-native/icons/ellipsis";

import { HabitDetail } from "../../../components/habits";
import { IconButton, NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { useHabitDetailController } from "../../../hooks/habits/useHabitDetailController";

// The header cuts a longer name off, so the page shows it instead.
const MAX_HEADER_NAME_LENGTH = 40;

export default function HabitScreen() {
  const { detailQuery, habit, openHabitMenu, openDayMenu, restoreHabit } =
    useHabitDetailController();
  const isNameLong = habit?.name.length > MAX_HEADER_NAME_LENGTH;
  const menuButton = habit && (
    <IconButton icon={Ellipsis} label="Habit menu" onPress={openHabitMenu} />
  );

  return (
    <Screen
      header={<NavigationHeader action={menuButton} title={isNameLong ? "Habit" : habit?.name} />}
    >
      <QueryBoundary query={detailQuery}>
        {(detail) => (
          <HabitDetail
            detail={detail}
            onPressDay={openDayMenu}
            onRestore={restoreHabit}
            showsName={isNameLong}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
