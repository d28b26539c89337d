import * as fc from "fast-check";

import { toInstant } from "../../domain/dates";
import { DEFAULT_PLAN_SETTINGS, planDay } from "../../domain/dayPlan";

// Europe changes to daylight saving time on this date.
const DATE = "2027-03-28";

function getInstant(secondOffset) {
  return new Date(Date.parse(DATE) + secondOffset * 1000).toISOString();
}

const secondOffsets = fc.integer({ min: -20_000, max: 90_000 });
const planInputs = fc.record({
  date: fc.constant(DATE),
  now: secondOffsets.map(getInstant),
  timeZone: fc.constantFrom("UTC", "Europe/Berlin", "Asia/Kathmandu", "America/New_York"),
  settings: fc.record({
    startTime: fc.constantFrom("00:00", "02:30", "09:07"),
    endTime: fc.constantFrom("08:00", "18:00", "23:59"),
    durationMin: fc.constantFrom(15, 25, 90),
  }),
  busyIntervals: fc.array(
    fc
      .tuple(secondOffsets, fc.integer({ min: 1, max: 12_000 }))
      .map(([start, length]) => ({ start: getInstant(start), end: getInstant(start + length) })),
  ),
  tasks: fc
    .array(fc.option(secondOffsets.map(getInstant), { freq: 2 }), { maxLength: 30, size: "max" })
    .map((dueTimes) => dueTimes.map((dueAt, id) => ({ id, dueAt }))),
});

function checkPlans(assertPlan) {
  fc.assert(
    fc.property(planInputs, (input) => assertPlan(planDay(input), input)),
    { seed: 8, numRuns: 500 },
  );
}

test("a planned block overlaps no other block", () => {
  checkPlans(({ blocks }, { busyIntervals }) => {
    for (const block of blocks) {
      const overlaps = [...blocks, ...busyIntervals].filter(
        ({ start, end }) => start < block.end && end > block.start,
      );
      expect(overlaps).toEqual([block]);
    }
  });
});

test("no planned block starts in the past", () => {
  checkPlans(({ blocks }, { now }) => {
    expect(blocks.filter((block) => block.start < now)).toEqual([]);
  });
});

test("planned blocks stay within the working hours", () => {
  checkPlans(({ blocks }, { settings, timeZone }) => {
    const start = toInstant(DATE, settings.startTime, timeZone);
    const end = toInstant(DATE, settings.endTime, timeZone);
    expect(blocks.filter((block) => block.start < start || block.end > end)).toEqual([]);
  });
});

test("a plan accounts for every task exactly once", () => {
  checkPlans(({ blocks, unscheduledTasks }, { tasks }) => {
    const plannedTasks = [...blocks.map((block) => block.task), ...unscheduledTasks];
    expect(plannedTasks.sort((a, b) => a.id - b.id)).toEqual(tasks);
  });
});

test("a task gets its due time, and the others the earliest gaps that fit", () => {
  const { blocks } = planDay({
    tasks: [{ id: 1 }, { id: 2 }, { id: 3, dueAt: `${DATE}T11:30:00.000Z` }],
    busyIntervals: [{ start: `${DATE}T10:00:00.000Z`, end: `${DATE}T11:00:00.000Z` }],
    date: DATE,
    settings: DEFAULT_PLAN_SETTINGS,
    now: `${DATE}T09:41:00.000Z`,
    timeZone: "UTC",
  });

  expect(blocks.map(({ task, start }) => [task.id, start.slice(11, 16)])).toEqual([
    [1, "11:00"],
    [3, "11:30"],
    [2, "12:00"],
  ]);
});

test("a task that is planned on a later day gets its due time there", () => {
  const { blocks } = planDay({
    tasks: [{ id: 1, dueAt: "2027-03-27T15:00:00.000Z" }],
    busyIntervals: [],
    date: DATE,
    settings: DEFAULT_PLAN_SETTINGS,
    now: "2027-03-27T19:00:00.000Z",
    timeZone: "UTC",
  });

  expect(blocks).toMatchObject([{ start: `${DATE}T15:00:00.000Z` }]);
});
