import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { backgroundTask } from "../../services/backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test.each([
  [true, "Success"],
  [false, "Failed"],
])("a task that resolves to %s reports %s to the system", async (isSynced, resultName) => {
  backgroundTask.registerTask(async () => isSynced);
  const [, runDefinedTask] = defineTask.mock.lastCall;

  expect(await runDefinedTask()).toBe(BackgroundTaskResult[resultName]);
});
