import { BREAK_MINUTES, toBreakTimer } from "../domain/focus/focusTimer";
import { buildDateTrigger } from "./seriesTriggers";

/** The break's end is scheduled with the session's, because the app may not run between the two. */
export function listFocusNotifications(timer, { now }) {
  if (!timer || timer.pausedAt) return [];
  const content = { target: { type: "focus", id: timer.sessionId }, hasActions: false };
  const breakTimer = timer.phase === "break" ? timer : toBreakTimer(timer);
  const sessionEnd = {
    ...content,
    title: "Focus session finished",
    body: `${timer.plannedMin} minutes well spent. Take a ${BREAK_MINUTES}-minute break.`,
    ...buildDateTrigger("focus.session", timer.endsAt),
  };
  const breakEnd = {
    ...content,
    title: "Your break is over",
    body: "Ready for another session?",
    ...buildDateTrigger("focus.break", breakTimer.endsAt),
  };
  const notifications = timer.phase === "break" ? [breakEnd] : [sessionEnd, breakEnd];
  return notifications.filter(({ nextFireAt }) => nextFireAt > now);
}
