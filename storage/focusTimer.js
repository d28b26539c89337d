import { v4 as createUuid } from "uuid";

import { RuleError } from "../domain/errors";
import {
  canReceivePoints,
  createTimer,
  DEFAULT_FOCUS_MINUTES,
  hasTimerExpired,
  pauseTimer,
  resumeTimer,
  toBreakTimer,
} from "../domain/focus/focusTimer";
import { focusSessionSchema } from "../domain/recordSchemas";
import { getDeviceState, setDeviceState } from "./deviceState";
import { assertProjectEditable } from "./projects";
import { findRecord } from "./recordTables";
import { requireRecord, saveRecord } from "./writePath";

export const FOCUS_TIMER_KEY = "focusTimer";
const LAST_FOCUS_SETUP_KEY = "lastFocusSetup";

const setupSchema = focusSessionSchema.pick({ projectId: true, taskId: true, plannedMin: true });

export function getFocusTimer(reader) {
  return getDeviceState(reader, FOCUS_TIMER_KEY);
}

/** Returns the `{projectId, taskId, plannedMin}` of this device's last session, or a default length. */
export async function getLastFocusSetup(reader) {
  const setup = await getDeviceState(reader, LAST_FOCUS_SETUP_KEY);
  return setup ?? { plannedMin: DEFAULT_FOCUS_MINUTES };
}

function saveTimer(transaction, timer) {
  return setDeviceState(transaction, FOCUS_TIMER_KEY, timer);
}

/** Returns `{timer, project, task}`, each of which can be null. */
export async function readFocusState(reader) {
  const timer = await getFocusTimer(reader);
  return {
    timer,
    project: timer && (await findRecord(reader, "projects", timer.projectId)),
    task: timer && (await findRecord(reader, "tasks", timer.taskId)),
  };
}

export async function assertProjectReceivesPoints(reader, projectId) {
  await requireRecord(reader, "projects", projectId);
  await assertProjectEditable(reader, projectId);
}

function saveSession(transaction, timer, { completed }) {
  const { sessionId, projectId, taskId, plannedMin, startedAt, endsAt } = timer;
  return saveRecord(transaction, "focusSessions", {
    id: sessionId,
    projectId,
    taskId,
    plannedMin,
    startedAt,
    endedAt: completed ? endsAt : transaction.now,
    completed,
    pointsAwarded: completed ? plannedMin : 0,
  });
}

export async function startFocusTimer(transaction, fields) {
  const setup = setupSchema.parse(fields);
  const timer = await getFocusTimer(transaction);
  if (timer?.phase === "focus") {
    throw new RuleError(`Session ${timer.sessionId} is running`, "A session is already running.");
  }
  await assertProjectReceivesPoints(transaction, setup.projectId);
  await setDeviceState(transaction, LAST_FOCUS_SETUP_KEY, setup);
  const startedTimer = createTimer({ ...setup, sessionId: createUuid() }, transaction.now);
  await saveTimer(transaction, startedTimer);
  return startedTimer;
}

/**
 * Uses the last session's length. Returns null if this session is already running or no project gets
 * the points, and throws if a session on another project or task is running.
 */
export async function startFocusTimerIfPossible(transaction, { projectId, taskId = null }) {
  const timer = await getFocusTimer(transaction);
  const isRunning =
    timer?.phase === "focus" && timer.projectId === projectId && timer.taskId === taskId;
  const project = await findRecord(transaction, "projects", projectId);
  if (isRunning || !canReceivePoints(project)) return null;
  const { plannedMin } = await getLastFocusSetup(transaction);
  return startFocusTimer(transaction, { projectId, taskId, plannedMin });
}

/**
 * Ends the phases whose time is up, and returns the session that this call completed, or null. The
 * session and the next phase commit together, so its points are awarded once. A session whose
 * project is harvested or deleted waits for `reassignFocusTimer`.
 */
export async function advanceFocusTimer(transaction) {
  const { timer, project } = await readFocusState(transaction);
  if (!timer || !hasTimerExpired(timer, transaction.now)) return null;
  if (timer.phase === "break") {
    await saveTimer(transaction, null);
    return null;
  }
  if (!canReceivePoints(project)) return null;

  const breakTimer = toBreakTimer(timer);
  await saveTimer(transaction, hasTimerExpired(breakTimer, transaction.now) ? null : breakTimer);
  return saveSession(transaction, timer, { completed: true });
}

export async function setFocusTimerPaused(transaction, isPaused) {
  const timer = await getFocusTimer(transaction);
  if (timer?.phase !== "focus") return;
  await saveTimer(
    transaction,
    isPaused ? pauseTimer(timer, transaction.now) : resumeTimer(timer, transaction.now),
  );
}

export async function reassignFocusTimer(transaction, projectId) {
  const timer = await getFocusTimer(transaction);
  if (timer?.phase !== "focus") return;
  await assertProjectReceivesPoints(transaction, projectId);
  await saveTimer(transaction, { ...timer, projectId, taskId: null });
}

/** Stops a session without points, or skips a break. A session whose time is up still completes. */
export async function stopFocusTimer(transaction) {
  await advanceFocusTimer(transaction);
  const timer = await getFocusTimer(transaction);
  if (timer?.phase === "focus") await saveSession(transaction, timer, { completed: false });
  await saveTimer(transaction, null);
}
