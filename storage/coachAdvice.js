import { isAttemptAllowed, isCoachTriggered, MAX_PROMPT_TITLE_COUNT } from "../domain/coach";
import { addLocalDays, getWeekStart, toInstant, toLocalDate } from "../domain/dates";
import { countCaptures } from "./captures";
import { getDeviceState, getDeviceStateTable, setDeviceState } from "./deviceState";
import { listInactiveProjects } from "./projectActivity";
import { selectRecords } from "./recordTables";
import { countDueTasks, listDueTasks } from "./taskLists";
import { deleteMatchingRecords, saveRecord, updateRecord } from "./writePath";

const LAST_ATTEMPT_KEY = "coachLastAttemptAt";

export const ADVICE_TABLES = ["coachAdvice", getDeviceStateTable(LAST_ATTEMPT_KEY)];

/** Returns everything that a provider gets to see. */
async function readCoachInput(reader, { today, timeZone, firstWeekday }) {
  const firstDate = getWeekStart(today, firstWeekday);
  const week = { firstDate, lastDate: addLocalDays(firstDate, 6), timeZone };
  const dueTasks = await listDueTasks(reader, week, MAX_PROMPT_TITLE_COUNT);
  const inactiveProjects = await listInactiveProjects(reader, { today, timeZone });
  const openCaptureCount = await countCaptures(reader, "open");
  return {
    counts: {
      dueTaskCount: await countDueTasks(reader, week),
      inactiveProjectCount: inactiveProjects.length,
      openCaptureCount,
    },
    dueTaskTitles: dueTasks.map((task) => task.title),
    inactiveProjectTitles: inactiveProjects
      .slice(0, MAX_PROMPT_TITLE_COUNT)
      .map((project) => project.title),
  };
}

async function findLatestAdvice(reader) {
  const [advice] = await selectRecords(
    reader,
    "SELECT * FROM coachAdvice ORDER BY createdAt DESC LIMIT 1",
  );
  return advice ?? null;
}

/**
 * Records an attempt and returns its input, or returns null if the coach must not run now. Advice
 * that another device got counts as an attempt.
 */
export async function startCoachAttempt(transaction, { timeZone, firstWeekday }) {
  const { now } = transaction;
  const lastAttemptAt = await getDeviceState(transaction, LAST_ATTEMPT_KEY);
  const latestAdvice = await findLatestAdvice(transaction);
  if (!isAttemptAllowed(lastAttemptAt, now) || !isAttemptAllowed(latestAdvice?.createdAt, now))
    return null;

  const today = toLocalDate(now, timeZone);
  const input = await readCoachInput(transaction, { today, timeZone, firstWeekday });
  if (!isCoachTriggered(input.counts)) return null;
  await setDeviceState(transaction, LAST_ATTEMPT_KEY, now);
  return input;
}

export async function replaceAdvice(transaction, { text, basis }) {
  await deleteMatchingRecords(transaction, "coachAdvice", "true");
  return saveRecord(transaction, "coachAdvice", { text, basis });
}

/** Returns null if the latest advice is dismissed, from before yesterday or from before the last attempt. */
export async function findCurrentAdvice(reader, { today, timeZone }) {
  const advice = await findLatestAdvice(reader);
  if (!advice || advice.dismissed) return null;
  const lastAttemptAt = (await getDeviceState(reader, LAST_ATTEMPT_KEY)) ?? "";
  const yesterdayStart = toInstant(addLocalDays(today, -1), "00:00", timeZone);
  return advice.createdAt >= lastAttemptAt && advice.createdAt >= yesterdayStart ? advice : null;
}

export function dismissAdvice(transaction, id) {
  return updateRecord(transaction, "coachAdvice", id, { dismissed: true });
}
