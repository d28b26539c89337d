import Ellipsis from "lucide-react-native/icons/ellipsis";

import { HabitDetail } from "../../../components/habits";
import { IconButton, NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { layout } from "../../../design";
import { useHabitDetailController } from "../../../hooks/habits/useHabitDetailController";

export default function HabitScreen() {
  const { detailQuery, habit, openHabitMenu, openDayMenu, restoreHabit } =
    useHabitDetailController();
  const isNameLong = habit?.name.length > layout.maxHeaderTitleLength;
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
