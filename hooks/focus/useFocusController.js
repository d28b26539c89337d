import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import {
  reassignFocusTimer,
  setFocusTimerPaused,
  startFocusTimer,
  stopFocusTimer,
} from "../../storage/focusTimer";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useNotificationPermission } from "../notifications/useNotificationPermission";
import { useFocusPageQuery } from "./focusQueries";

const STOP_DIALOG = {
  title: "Stop this session?",
  message: "A session that stops early gives no points.",
  confirmLabel: "Stop session",
  cancelLabel: "Keep going",
  isDestructive: true,
};

export function useFocusController() {
  const { projectId, taskId } = useLocalSearchParams();
  const { haptics } = useServices();
  const { requestPermission } = useNotificationPermission();
  const [choice, setChoice] = useState(null);
  const [chosenMinutes, setChosenMinutes] = useState(null);
  const routeChoice = projectId || taskId ? { projectId, taskId } : null;
  const pageQuery = useFocusPageQuery(choice ?? routeChoice);
  const runStart = useDatabaseAction(startFocusTimer);
  const runSetPaused = useDatabaseAction(setFocusTimerPaused);
  const runStop = useDatabaseAction(stopFocusTimer);
  const runReassign = useDatabaseAction(reassignFocusTimer);

  const { project, task, lastPlannedMin } = pageQuery.data ?? {};
  const plannedMin = chosenMinutes ?? lastPlannedMin;

  async function startSession() {
    haptics.playSelection();
    const timer = await runStart({ projectId: project.id, taskId: task?.id, plannedMin });
    if (timer) await requestPermission();
  }

  async function stopSession() {
    if (await requestConfirmation(STOP_DIALOG)) await runStop();
  }

  return {
    pageQuery,
    plannedMin,
    selectMinutes: setChosenMinutes,
    selectProject: (id) => setChoice({ projectId: id, taskId: task?.id }),
    selectTask: (id) => setChoice({ projectId: project.id, taskId: id }),
    startSession,
    stopSession,
    setPaused: runSetPaused,
    skipBreak: runStop,
    reassignProject: runReassign,
  };
}
