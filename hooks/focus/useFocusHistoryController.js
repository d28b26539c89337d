import FolderInput from "lucide-react-native/icons/folder-input";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useCallback, useState } from "react";

import { useClock } from "../../context/clock";
import { openMenu, openSheet } from "../../context/sheets";
import { deleteFocusSession, moveFocusSession } from "../../storage/focusSessions";
import { buildOpenAction } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { usePageLimit } from "../common/usePageLimit";
import { useProjectOptions } from "../projects/projectQueries";
import { useFocusHistoryQuery } from "./focusQueries";

const PAGE_SIZE = 50;
const DEFAULT_DAY_COUNT = 7;

export function useFocusHistoryController() {
  const { today, timeZone } = useClock();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { limit, raiseLimit } = usePageLimit(PAGE_SIZE);
  const historyQuery = useFocusHistoryQuery({ dayCount, limit, today, timeZone });
  const projectOptions = useProjectOptions();
  const runMove = useDatabaseAction(moveFocusSession, { undoMessage: "Session moved" });
  const runDelete = useDatabaseAction(deleteFocusSession, { undoMessage: "Session deleted" });

  const openSessionMenu = useCallback(
    ({ id, projectId, plannedMin, taskId, taskTitle }) => {
      const options = projectOptions.filter((option) => option.value !== projectId);
      const picker = {
        title: "Move to",
        options,
        onSelect: (value) => runMove({ id, projectId: value }),
      };
      openMenu({
        title: `${plannedMin}-minute session`,
        actions: [
          taskTitle && buildOpenAction({ type: "task", id: taskId }),
          options.length > 0 && {
            label: "Move",
            icon: FolderInput,
            onPress: () => openSheet("picker", picker),
          },
          { label: "Delete", icon: Trash2, isDestructive: true, onPress: () => runDelete(id) },
        ],
      });
    },
    [projectOptions, runDelete, runMove],
  );

  function loadNextPage() {
    if (historyQuery.data?.hasMore && !historyQuery.isFetching) raiseLimit();
  }

  return { historyQuery, dayCount, selectDayCount: setDayCount, loadNextPage, openSessionMenu };
}
