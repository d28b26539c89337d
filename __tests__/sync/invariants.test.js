import * as fc from "fast-check";

import { DEVICE_COUNT, replayHistory, TASK_IDS } from "../../test/syncHistory";

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 40);
const HISTORY_SEED = Number(process.env.HISTORY_SEED ?? 1);
const TIMEOUT_MS = 180_000 + HISTORY_COUNT * 2000;
const HOUR_MS = 3_600_000;

const clockOffset = fc.constantFrom(0, 0, 1, -HOUR_MS, HOUR_MS, 200_000 * HOUR_MS);
const stepFields = {
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  taskId: fc.constantFrom(...TASK_IDS),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
};
const writeAction = fc.constantFrom(
  "editTask",
  "editTask",
  "deleteTask",
  "undoLastWrite",
  "openEditor",
  "saveEditor",
);
const fault = fc.constantFrom(
  "pushChanges request",
  "pushChanges response",
  "pullChanges request",
  "pullChanges response",
);
const concurrentStep = fc.record({
  ...stepFields,
  action: writeAction,
  callName: fc.constantFrom("pushChanges", "pullChanges"),
});
const syncStep = fc
  .record({
    ...stepFields,
    action: fc.constant("syncDevice"),
    fault: fc.option(fault, { freq: 2 }),
    concurrentStep: fc.option(concurrentStep, { freq: 2 }),
  })
  .map((step) => ({
    ...step,
    concurrentStep: step.concurrentStep && {
      ...step.concurrentStep,
      deviceIndex: step.deviceIndex,
    },
  }));
const deviceStep = fc.record({
  ...stepFields,
  action: fc.constantFrom("restartDevice", "setClock"),
  clockOffsetMs: clockOffset,
});
const histories = fc.record({
  clockOffsets: fc.array(clockOffset, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(
    fc.oneof(
      { weight: 6, arbitrary: fc.record({ ...stepFields, action: writeAction }) },
      { weight: 4, arbitrary: syncStep },
      { weight: 1, arbitrary: deviceStep },
    ),
    { maxLength: 50, size: "max" },
  ),
});

function expectConvergence({ deviceStates, serverState }) {
  for (const state of deviceStates) expect(state).toEqual(serverState);
}

function expectNoSilentLoss({ serverState: { tasks, copies }, expectedTitles }) {
  const keptTitles = [...tasks, ...copies.map((copy) => copy.record)].map((task) => task.title);
  expect(keptTitles).toEqual(expect.arrayContaining(expectedTitles));
}

function expectNoResurrection({ serverState, deletions }) {
  const resurrectedTasks = serverState.tasks.filter((task) =>
    deletions.some(({ id, updatedAt }) => id === task.id && updatedAt >= task.updatedAt),
  );
  expect(resurrectedTasks).toEqual([]);
}

test(
  `${HISTORY_COUNT} random histories converge without loss or resurrection`,
  async () => {
    jest.spyOn(console, "info").mockImplementation();
    const property = fc.asyncProperty(histories, async (history) => {
      const outcome = await replayHistory(history);

      expectConvergence(outcome);
      expectNoSilentLoss(outcome);
      expectNoResurrection(outcome);
    });

    await fc.assert(property, { numRuns: HISTORY_COUNT, seed: HISTORY_SEED, unbiased: true });
  },
  TIMEOUT_MS,
);
