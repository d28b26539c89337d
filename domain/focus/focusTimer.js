// The timer stores instants and counts nothing, so it is right after any suspension of the app.
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { clamp } from "es-toolkit/math/clamp";

export const DEFAULT_FOCUS_MINUTES = 25;
export const BREAK_MINUTES = 5;

/**
 * @typedef {object} FocusTimer
 * @property {string} sessionId The id of the session that it will record.
 * @property {"focus" | "break"} phase
 * @property {string} projectId
 * @property {string | null} taskId
 * @property {number} plannedMin
 * @property {string} startedAt
 * @property {string} endsAt The end of the phase. Resuming moves it by the length of the pause.
 * @property {string | null} pausedAt
 */

export function createTimer(fields, now) {
  const endsAt = addMinutes(now, fields.plannedMin).toISOString();
  return { ...fields, phase: "focus", startedAt: now, endsAt, pausedAt: null };
}

/** The break starts when the session ends, whether or not the app is open then. */
export function toBreakTimer(timer) {
  return {
    ...timer,
    phase: "break",
    endsAt: addMinutes(timer.endsAt, BREAK_MINUTES).toISOString(),
  };
}

export function hasTimerExpired(timer, now) {
  return !timer.pausedAt && now >= timer.endsAt;
}

export function pauseTimer(timer, now) {
  return timer.pausedAt || hasTimerExpired(timer, now) ? timer : { ...timer, pausedAt: now };
}

function getPhaseDurationMs({ phase, plannedMin }) {
  return (phase === "focus" ? plannedMin : BREAK_MINUTES) * millisecondsInMinute;
}

function getRemainingMs(timer, now) {
  const remainingMs = Date.parse(timer.endsAt) - Date.parse(timer.pausedAt ?? now);
  return clamp(remainingMs, 0, getPhaseDurationMs(timer));
}

export function resumeTimer(timer, now) {
  if (!timer.pausedAt) return timer;
  const endsAt = new Date(Date.parse(now) + getRemainingMs(timer, now)).toISOString();
  return { ...timer, endsAt, pausedAt: null };
}

export function getElapsedRatio(timer, now) {
  return 1 - getRemainingMs(timer, now) / getPhaseDurationMs(timer);
}

/** Returns, for example, "09:30". */
export function formatRemainingTime(timer, now) {
  const secondCount = Math.ceil(getRemainingMs(timer, now) / millisecondsInSecond);
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** A harvested project is read-only, and a deleted one is null. */
export function canReceivePoints(project) {
  return Boolean(project) && !project.harvestedAt;
}
