import { router } from "expo-router";
import Timer from "lucide-react-native/icons/timer";

import { closeUneditedSheets } from "../../context/sheets";

/** Opens the timer, with `projectId` and `taskId` preselected unless a session is running. */
export function openFocus({ projectId, taskId } = {}) {
  closeUneditedSheets();
  router.navigate({
    pathname: "/focus",
    params: { ...(projectId && { projectId }), ...(taskId && { taskId }) },
  });
}

/** The "Focus" entry of a task's menu. */
export function buildFocusAction(task) {
  return {
    label: "Focus",
    icon: Timer,
    onPress: () => openFocus({ projectId: task.projectId, taskId: task.id }),
  };
}
