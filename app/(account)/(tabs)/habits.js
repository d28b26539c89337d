import Plus from "lucide-react-native/icons/plus";

import { HabitIllustration, HabitList } from "../../../components/habits";
import { TabScreen } from "../../../components/shell";
import { EmptyState, QueryBoundary, ScreenScrollView } from "../../../components/ui";
import { formatLongDate } from "../../../domain/dateFormat";
import { useHabitListController } from "../../../hooks/habits/useHabitListController";

export default function HabitListScreen() {
  const { habitsQuery, selectedDate, firstListedDate, selectDate, setHabitDone, openCreateForm } =
    useHabitListController();

  function renderHabits(habits) {
    if (habits.length > 0) {
      return (
        <HabitList
          firstListedDate={firstListedDate}
          habits={habits}
          onSelectDate={selectDate}
          onSetDone={setHabitDone}
          selectedDate={selectedDate}
        />
      );
    }
    return (
      <ScreenScrollView>
        <EmptyState
          action={{ label: "Add a habit", icon: Plus, onPress: openCreateForm }}
          illustration={<HabitIllustration />}
          message="Link it to a project, and every check waters that tree."
          title="Start with one small habit"
        />
      </ScreenScrollView>
    );
  }

  return (
    <TabScreen
      createAction={{ label: "New habit", onPress: openCreateForm }}
      subtitle={formatLongDate(selectedDate)}
      title="Habits"
    >
      <QueryBoundary query={habitsQuery}>{renderHabits}</QueryBoundary>
    </TabScreen>
  );
}
