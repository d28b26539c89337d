import { useLocalSearchParams } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Check from "lucide-react-native/icons/check";
import Moon from "lucide-react-native/icons/moon";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { useCallback } from "react";

import { useClock } from "../../context/clock";
import { requestConfirmation } from "../../context/dialog";
import { openMenu, openSheet } from "../../context/sheets";
import { formatLongDate } from "../../domain/dateFormat";
import { formatCount } from "../../domain/text";
import { setHabitLog } from "../../storage/habitLogs";
import { deleteHabit, setHabitArchived } from "../../storage/habits";
import { buildScheduleAction } from "../calendar/blockActions";
import { buildRemindAction } from "../common/itemActions";
import { navigateBack } from "../common/navigation";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useHabitDetailQuery } from "./habitQueries";

export function useHabitDetailController() {
  const { id } = useLocalSearchParams();
  const { today } = useClock();
  const detailQuery = useHabitDetailQuery(id);
  const { habit, stats } = detailQuery.data ?? {};
  const runSetLog = useDatabaseAction(setHabitLog);
  const runArchive = useDatabaseAction(setHabitArchived, { undoMessage: "Habit archived" });
  const runRestore = useDatabaseAction(setHabitArchived);
  const runDelete = useDatabaseAction(deleteHabit, { undoMessage: "Habit deleted" });

  function restoreHabit() {
    return runRestore({ id, archived: false, today });
  }

  async function confirmAndDelete() {
    const dialog = {
      title: `Delete “${habit.name}”?`,
      message: `Its ${formatCount(stats.doneDayCount, "done day")} will go with it. Archive it instead to keep them.`,
      confirmLabel: "Delete",
      isDestructive: true,
    };
    if (stats.doneDayCount > 0 && !(await requestConfirmation(dialog))) return;
    navigateBack();
    await runDelete(id);
  }

  function openHabitMenu() {
    openMenu({
      title: habit.name,
      actions: [
        { label: "Edit", icon: Pencil, onPress: () => openSheet("habitForm", { habit }) },
        !habit.archived && buildScheduleAction({ title: habit.name, habitId: id }),
        buildRemindAction({ type: "habit", id, title: habit.name }),
        !habit.archived && {
          label: "Archive",
          icon: Archive,
          onPress: () => runArchive({ id, archived: true, today }),
        },
        habit.archived && { label: "Restore", icon: ArchiveRestore, onPress: restoreHabit },
        { label: "Delete", icon: Trash2, isDestructive: true, onPress: confirmAndDelete },
      ],
    });
  }

  const openDayMenu = useCallback(
    (date) => {
      openMenu({
        title: formatLongDate(date),
        actions: [
          {
            label: "Done",
            icon: Check,
            onPress: () => runSetLog({ habitId: id, date, done: true }),
          },
          { label: "Not done", icon: X, onPress: () => runSetLog({ habitId: id, date }) },
          {
            label: "Rest day",
            icon: Moon,
            onPress: () => runSetLog({ habitId: id, date, skipped: true }),
          },
        ],
      });
    },
    [id, runSetLog],
  );

  return { detailQuery, habit, openHabitMenu, openDayMenu, restoreHabit };
}
