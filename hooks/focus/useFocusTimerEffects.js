import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { canReceivePoints, hasTimerExpired, toBreakTimer } from "../../domain/focus/focusTimer";
import { advanceFocusTimer } from "../../storage/focusTimer";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useFocusState } from "./focusQueries";

// One long timeout would run late after a suspension, so the clock is compared at an interval.
const CHECK_INTERVAL_MS = 500;

/** Ends a session or a break when its time is up, on any screen, and at launch if that has passed. */
export function useFocusTimerEffects() {
  const { haptics } = useServices();
  const { timer, project } = useFocusState();
  const pathname = usePathname();
  const runAdvance = useDatabaseAction(advanceFocusTimer);
  const canAdvance =
    Boolean(timer) && !timer.pausedAt && (timer.phase === "break" || canReceivePoints(project));

  const advanceIfExpired = useEffectEvent(async () => {
    const now = new Date().toISOString();
    if (!timer || !hasTimerExpired(timer, now)) return;
    const session = await runAdvance();
    if (!session) return;
    haptics.playSuccess();
    const showsBreak = pathname === "/focus" && !hasTimerExpired(toBreakTimer(timer), now);
    if (!showsBreak)
      showToast({ message: `Session finished. +${session.pointsAwarded} for ${project.title}` });
  });

  useEffect(() => {
    if (!canAdvance) return undefined;
    advanceIfExpired();
    const intervalId = setInterval(() => advanceIfExpired(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [canAdvance]);
}
