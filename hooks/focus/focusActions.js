import { router } from "expo-router";
import { useCallback } from "react";

import { useServices } from "../../context/services";
import { closeUneditedSheets } from "../../context/sheets";
import { startFocusTimerIfPossible } from "../../storage/focusTimer";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useNotificationPrompt } from "../notifications/useNotificationPermission";

/** Opens the timer, with `projectId` and `taskId` preselected unless a session is running. */
export function openFocus({ projectId, taskId } = {}) {
  closeUneditedSheets();
  router.navigate({
    pathname: "/focus",
    params: { ...(projectId && { projectId }), ...(taskId && { taskId }) },
  });
}

/**
 * Returns a stable function that starts a session on `{projectId, taskId}` and opens the timer.
 * Where none can start, the timer shows its setup or the running session.
 */
export function useStartFocus() {
  const { haptics } = useServices();
  const requestPermission = useNotificationPrompt();
  const runStart = useDatabaseAction(startFocusTimerIfPossible);

  return useCallback(
    async (choice) => {
      const timer = await runStart(choice);
      openFocus(choice);
      if (!timer) return;
      haptics.playSelection();
      await requestPermission();
    },
    [haptics, requestPermission, runStart],
  );
}
