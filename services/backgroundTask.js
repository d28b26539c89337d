import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "heartwood.sync";
// The shortest interval that Android allows. Both systems treat it as a minimum.
const INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /**
   * Lets the system call `runTask`, which resolves to whether it succeeded. Call this from the
   * entry module: the system can start the app without rendering it.
   */
  registerTask(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch((error) =>
      console.warn(`Registering ${TASK_NAME} failed:`, error.message),
    );
  },
};
