import { formatRemainingTime } from "../../domain/focus/focusTimer";
import { computeExpectedNotifications } from "../../notifications/expectedNotifications";
import { readNotificationSources } from "../../notifications/notificationSources";
import { moveFocusSession, readFocusHistory } from "../../storage/focusSessions";
import {
  advanceFocusTimer,
  getFocusTimer,
  reassignFocusTimer,
  setFocusTimerPaused,
  startFocusTimer,
  stopFocusTimer,
} from "../../storage/focusTimer";
import { deleteProject } from "../../storage/projects";
import { findProjectSummary } from "../../storage/projectSummaries";
import { createTestDatabase } from "../../test/database";

const HISTORY = { dayCount: 7, limit: 50, today: "2027-01-04", timeZone: "UTC" };
let database;
let project;

function toTestInstant(time) {
  return `2027-01-04T${time}:00.000Z`;
}

function runWriteAt(time, write, variables) {
  database.setNow(toTestInstant(time));
  return database.runWrite(write, variables);
}

async function readScore({ id } = project) {
  return (await database.runRead(findProjectSummary, id)).growthScore;
}

async function readRemainingTimeAt(time) {
  return formatRemainingTime(await database.runRead(getFocusTimer), toTestInstant(time));
}

async function listFireTimesAt(time) {
  const clock = { now: toTestInstant(time), timeZone: "UTC" };
  const notifications = computeExpectedNotifications(
    await database.runRead(readNotificationSources, clock),
    clock,
  );
  return notifications.map(({ nextFireAt }) => nextFireAt.slice(11, 16));
}

beforeEach(async () => {
  database = await createTestDatabase();
  project = await database.saveRecord("projects", { title: "Garden" });
  await runWriteAt("10:00", startFocusTimer, { projectId: project.id, plannedMin: 25 });
});

test("15:00 remain at 10:10 without any write since the start", async () => {
  expect(await readRemainingTimeAt("10:10")).toBe("15:00");
});

test("opening the app at 10:10, 10:40 and 10:41 awards 25 points once", async () => {
  for (const time of ["10:10", "10:40", "10:41"]) await runWriteAt(time, advanceFocusTimer);

  expect(await readScore()).toBe(25);
});

test("the ends of the session and of the break are both scheduled at the start", async () => {
  expect(await listFireTimesAt("10:00")).toEqual(["10:25", "10:30"]);
});

describe("after a pause at 10:10", () => {
  beforeEach(() => runWriteAt("10:10", setFocusTimerPaused, true));

  test("nothing is scheduled", async () => {
    expect(await listFireTimesAt("10:11")).toEqual([]);
  });

  test("the session does not end", async () => {
    await runWriteAt("18:00", advanceFocusTimer);

    expect(await readRemainingTimeAt("18:00")).toBe("15:00");
  });

  describe("and a resume at 10:20", () => {
    beforeEach(() => runWriteAt("10:20", setFocusTimerPaused, false));

    test("5:00 remain at 10:30", async () => {
      expect(await readRemainingTimeAt("10:30")).toBe("05:00");
    });

    test("the notifications move by ten minutes", async () => {
      expect(await listFireTimesAt("10:30")).toEqual(["10:35", "10:40"]);
    });

    test("the session ends at 10:35 with 25 points", async () => {
      expect(await runWriteAt("10:35", advanceFocusTimer)).toMatchObject({
        endedAt: "2027-01-04T10:35:00.000Z",
        pointsAwarded: 25,
      });
    });
  });
});

test.each([
  ["10:24", 0],
  ["10:26", 25],
])("a stop at %s leaves a score of %i", async (time, expected) => {
  await runWriteAt(time, stopFocusTimer);
  await runWriteAt("11:00", advanceFocusTimer);

  expect(await readScore()).toBe(expected);
});

test.each([
  ["skipped", "10:26", stopFocusTimer],
  ["finished", "10:30", advanceFocusTimer],
])("a %s break ends the timer without points", async (_name, time, write) => {
  await runWriteAt("10:25", advanceFocusTimer);

  await runWriteAt(time, write);

  expect([await database.runRead(getFocusTimer), await readScore()]).toEqual([null, 25]);
});

test.each([
  ["deleted", () => database.runWrite(deleteProject, project.id)],
  [
    "harvested",
    () => database.saveRecord("projects", { ...project, harvestedAt: toTestInstant("10:05") }),
  ],
])("the time of a %s project waits for another project", async (_name, changeProject) => {
  const otherProject = await database.saveRecord("projects", { title: "Thesis" });
  await changeProject();
  await runWriteAt("11:00", advanceFocusTimer);

  await runWriteAt("11:01", reassignFocusTimer, otherProject.id);
  await runWriteAt("11:01", advanceFocusTimer);

  expect(await readScore(otherProject)).toBe(25);
});

test("a second session cannot start while one runs", async () => {
  await expect(
    runWriteAt("10:01", startFocusTimer, { projectId: project.id, plannedMin: 5 }),
  ).rejects.toThrow("is running");
});

test.each([4, 91])("a length of %i minutes is refused", async (plannedMin) => {
  await runWriteAt("10:01", stopFocusTimer);

  await expect(
    runWriteAt("10:02", startFocusTimer, { projectId: project.id, plannedMin }),
  ).rejects.toThrow("plannedMin");
});

test("a moved session takes its points along", async () => {
  const otherProject = await database.saveRecord("projects", { title: "Thesis" });
  const { id } = await runWriteAt("10:25", advanceFocusTimer);

  await database.runWrite(moveFocusSession, { id, projectId: otherProject.id });

  expect([await readScore(), await readScore(otherProject)]).toEqual([0, 25]);
});

test("the history's totals leave out a stopped session", async () => {
  await runWriteAt("10:30", advanceFocusTimer);
  await runWriteAt("11:00", startFocusTimer, { projectId: project.id, plannedMin: 45 });
  await runWriteAt("11:10", stopFocusTimer);

  const { projectTotals } = await database.runRead(readFocusHistory, HISTORY);

  expect(projectTotals).toEqual([
    { id: project.id, title: "Garden", minuteCount: 25, sessionCount: 1 },
  ]);
});

test("a page of the history ends with a whole day", async () => {
  for (const time of ["03T09", "04T07", "04T08", "04T09"]) {
    await database.saveRecord("focusSessions", {
      projectId: project.id,
      plannedMin: 5,
      startedAt: `2027-01-${time}:00:00.000Z`,
    });
  }

  const { sessions, hasMore } = await database.runRead(readFocusHistory, { ...HISTORY, limit: 1 });

  expect([sessions.length, hasMore]).toEqual([3, true]);
});
