import { uniqBy } from "es-toolkit/array/uniqBy";

import { MAX_LENGTH } from "../../constants/limits";
import { addLocalDays, toDayNumber } from "../dates";
import { EVERY_WEEKDAY } from "../habits/habitSchedule";
import { truncateText } from "../text";
import { assertTextSize } from "./archive";
import { createImportedVersion } from "./importPlan";
import { LOOP_VALUES, parseCheckmarksCsv, parseHabitsCsv } from "./loopCsv";
import { isMarkdownPath } from "./paths";

const CHECKMARKS_PATH_PATTERN = /^(\d+)[^/]*\/checkmarks\.csv$/i;

export function findHabitsEntry(archive) {
  return archive.entries.find(({ path }) => path.toLowerCase() === "habits.csv");
}

/** A vault can have a Habits.csv of its own, but not Loop's directory for each habit as well. */
export function hasLoopLayout(archive) {
  const hasCheckmarks = archive.entries.some(({ path }) => CHECKMARKS_PATH_PATTERN.test(path));
  return hasCheckmarks && Boolean(findHabitsEntry(archive));
}

/** A directory's name drops every non-ASCII character, so only its position identifies it. */
function findCheckmarksEntry(archive, position) {
  return archive.entries.find(
    ({ path }) => Number(CHECKMARKS_PATH_PATTERN.exec(path)?.[1]) === position,
  );
}

/** Values up to `SKIP` are states, also in a numerical habit. */
function getAmount({ value }) {
  return value > LOOP_VALUES.SKIP ? value : 0;
}

/** Returns, for each checkmark, the total amount of the `intervalDays` that end on its date. */
function listIntervalTotals(checkmarks, intervalDays) {
  const days = checkmarks.map(({ date }) => toDayNumber(date));
  let firstIndex = 0;
  let total = 0;
  return checkmarks.map((checkmark, index) => {
    total += getAmount(checkmark);
    for (; days[firstIndex] <= days[index] - intervalDays; firstIndex += 1) {
      total -= getAmount(checkmarks[firstIndex]);
    }
    return total;
  });
}

/** Returns `{done, isRequired}` for each checkmark. */
function evaluateCheckmarks(loopHabit, checkmarks) {
  const { isNumerical, isUpperLimit, targetAmount, intervalDays } = loopHabit;
  // The older layout has neither a type nor a target, so there any amount counts as done.
  if (!isNumerical) {
    return checkmarks.map((checkmark) => ({
      done: checkmark.value === LOOP_VALUES.YES_MANUAL || getAmount(checkmark) > 0,
      isRequired: checkmark.value !== LOOP_VALUES.YES_AUTO,
    }));
  }

  const totals = listIntervalTotals(checkmarks, intervalDays);
  if (isUpperLimit) {
    return checkmarks.map(({ value }, index) => ({
      done: value !== LOOP_VALUES.UNKNOWN && totals[index] <= targetAmount,
      isRequired: true,
    }));
  }
  const targetDays = checkmarks
    .filter((_, index) => totals[index] > 0 && totals[index] >= targetAmount)
    .map(({ date }) => toDayNumber(date));
  return checkmarks.map((checkmark) => {
    const day = toDayNumber(checkmark.date);
    const isTargetMet = targetDays.some((endDay) => endDay >= day && endDay < day + intervalDays);
    return { done: isTargetMet && getAmount(checkmark) > 0, isRequired: !isTargetMet };
  });
}

/** Loop lists no row for a day without an entry, though a weekly target can make it a rest day. */
function fillIntervalGaps(checkmarks, intervalDays) {
  return checkmarks.flatMap((checkmark, index) => {
    const nextDate = checkmarks[index + 1]?.date ?? checkmark.date;
    const dayCount = toDayNumber(nextDate) - toDayNumber(checkmark.date);
    const gap = Array.from({ length: Math.min(dayCount, intervalDays) - 1 }, (_, offset) => ({
      date: addLocalDays(checkmark.date, offset + 1),
      value: LOOP_VALUES.UNKNOWN,
    }));
    return [checkmark, ...gap];
  });
}

function buildLogs(loopHabit, checkmarks) {
  const days = fillIntervalGaps(
    uniqBy(checkmarks, ({ date }) => date),
    loopHabit.intervalDays,
  );
  return evaluateCheckmarks(loopHabit, days)
    .map(({ done, isRequired }, index) => {
      const { date, value } = days[index];
      if (value === LOOP_VALUES.SKIP) return { date, done: false, skipped: true };
      return { date, done, skipped: !done && !isRequired };
    })
    .filter((log) => log.done || log.skipped);
}

function buildHabit(loopHabit, logs, today) {
  const startDate = logs[0]?.date ?? today;
  const scheduleHistory = [{ effectiveFrom: startDate, weekdays: EVERY_WEEKDAY }];
  if (loopHabit.isArchived) {
    const effectiveFrom = addLocalDays(logs.at(-1)?.date ?? today, 1);
    scheduleHistory.push({ effectiveFrom, weekdays: [] });
  }
  return {
    name: truncateText(loopHabit.name, MAX_LENGTH.habitName),
    weekdays: EVERY_WEEKDAY,
    archived: loopHabit.isArchived,
    startDate,
    scheduleHistory,
  };
}

function listOmissions(loopHabit, checkmarks) {
  const reasons = [
    checkmarks.length === 0 && "missingHabitHistory",
    loopHabit.repetitionCount < loopHabit.intervalDays && "habitFrequency",
    checkmarks.some(getAmount) && "habitAmounts",
    (loopHabit.hasDescription || checkmarks.some(({ hasNote }) => hasNote)) && "habitNotes",
  ];
  return reasons.filter(Boolean).map((reason) => ({ reason, name: loopHabit.name }));
}

/** @returns {Promise<import("./importPlan").ImportPlan>} */
export async function planLoopImport(archive, { today, getHabitLogId, reportProgress }) {
  assertTextSize(archive.entries);
  const readFile = (entry) => ({ path: entry.path, bytes: archive.readEntries([entry])[0] });
  const loopHabits = parseHabitsCsv(readFile(findHabitsEntry(archive)));
  const records = { habits: [], habitLogs: [] };
  const omissions = archive.entries
    .filter(({ path }) => isMarkdownPath(path))
    .map(({ path }) => ({ reason: "noteInLoopExport", name: path }));

  for (const loopHabit of loopHabits) {
    const entry = findCheckmarksEntry(archive, loopHabit.position);
    const checkmarks = entry ? parseCheckmarksCsv(readFile(entry)) : [];
    const logs = buildLogs(loopHabit, checkmarks);
    // Positions change when habits are reordered in Loop, so the id derives from the name.
    const nameIndex = loopHabits.filter(({ name }) => name === loopHabit.name).indexOf(loopHabit);
    const { id, updatedAt } = createImportedVersion("loop", loopHabit.name, nameIndex);

    records.habits.push({ id, updatedAt, ...buildHabit(loopHabit, logs, today) });
    for (const log of logs) {
      records.habitLogs.push({ id: getHabitLogId(id, log.date), updatedAt, habitId: id, ...log });
    }
    omissions.push(...listOmissions(loopHabit, checkmarks));
    await reportProgress(records.habits.length / loopHabits.length);
  }
  return { format: "loop", records, omissions, images: [] };
}
