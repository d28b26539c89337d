// Replays a generated history on three devices of one account, against the real server.

import { createApiClient, createSession } from "../api/apiClient";
import { saveEditedFields } from "../storage/editorWrites";
import { countPendingChanges } from "../storage/pendingChanges";
import { revertChanges } from "../storage/undo";
import { deleteRecord, saveRecord } from "../storage/writePath";
import { createSyncEngine } from "../sync/syncEngine";
import { createTestDatabase } from "./database";
import { createEmail } from "./email";
import { createNodeSqlite } from "./nodeSqlite";

export const DEVICE_COUNT = 3;
export const TASK_IDS = [
  "00000000-0000-4000-8000-000000000001",
  "00000000-0000-4000-8000-000000000002",
];
const START_TIME = Date.parse("2027-01-04T10:00:00.000Z");

async function createDevice(user, clockOffsetMs = 0) {
  const sqlite = createNodeSqlite();
  const database = await createTestDatabase({ user, sqlite });
  return { sqlite, database, clockOffsetMs, lastChanges: [], editorTask: null };
}

/**
 * Two devices can restore the same title. The older version then loses without a conflict copy
 * (docs/sync.md, S3), so a device that knowingly replaced the newer one has replaced both.
 */
function isReplaced(history, { title, updatedAt }) {
  return history.replacedTasks.some((task) => task.title === title && task.updatedAt >= updatedAt);
}

/** Runs `write` and notes what it saved, deleted and knowingly replaced. */
async function writeLocally(history, device, write, shownTask) {
  device.database.setNow(history.time + device.clockOffsetMs);
  const changes = await device.database.write(async (transaction) => {
    await write(transaction);
    return transaction.localChanges.filter(({ collection }) => collection === "tasks");
  });
  for (const { before, after } of changes) {
    const wasSeen = before && (!shownTask || shownTask.title === before.title);
    if (wasSeen) {
      history.expectedTitles.delete(before.title);
      history.replacedTasks.push(before);
    }
    if (!after) history.deletions.push(await findTombstone(device, before.id));
    else if (!isReplaced(history, after)) history.expectedTitles.add(after.title);
  }
  device.lastChanges = changes;
}

function findTombstone({ database }, id) {
  return database.read((reader) => reader.selectRow("SELECT * FROM tombstones WHERE id = ?", [id]));
}

function createTitle(history) {
  history.titleCount += 1;
  return `Title ${history.titleCount}`;
}

/** Wraps an API call so that it can be lost, and so that `concurrentStep` runs while it is open. */
function addFaults(history, callName, { fault, concurrentStep }) {
  return async (parameter) => {
    if (fault === `${callName} request`) throw new Error("The request was lost");
    const response = await history.apiClient[callName](parameter);
    if (concurrentStep?.callName === callName) await runStep(history, concurrentStep);
    if (fault === `${callName} response`) throw new Error("The response was lost");
    return response;
  };
}

async function syncDevice(history, { database }, step = {}) {
  const apiClient = {
    pushChanges: addFaults(history, "pushChanges", step),
    pullChanges: addFaults(history, "pullChanges", step),
  };
  // Only the history starts cycles, so the debounce must never elapse.
  const syncEngine = await createSyncEngine({ database, apiClient, debounceMs: 3_600_000 });
  await syncEngine.requestSync();
  syncEngine.stop();
}

function editTask(history, device, { taskId }) {
  const task = { id: taskId, title: createTitle(history) };
  return writeLocally(history, device, (transaction) => saveRecord(transaction, "tasks", task));
}

function deleteTask(history, device, { taskId }) {
  return writeLocally(history, device, (transaction) => deleteRecord(transaction, "tasks", taskId));
}

function undoLastWrite(history, device) {
  const changes = device.lastChanges;
  const shownTask = changes[0]?.before && changes[0].after;
  return writeLocally(
    history,
    device,
    (transaction) => revertChanges(transaction, changes),
    shownTask,
  );
}

async function openEditor(_history, device, { taskId }) {
  device.editorTask = await device.database.findRecord("tasks", taskId);
}

async function saveEditor(history, device) {
  const task = device.editorTask;
  device.editorTask = null;
  if (!task || !(await device.database.findRecord("tasks", task.id))) return;
  const edit = { id: task.id, values: { title: createTitle(history) }, loadedValues: task };
  await writeLocally(
    history,
    device,
    (transaction) => saveEditedFields(transaction, "tasks", edit),
    task,
  );
}

async function restartDevice({ user }, device) {
  await device.database.close();
  const database = await createTestDatabase({ user, sqlite: device.sqlite });
  Object.assign(device, { database, lastChanges: [], editorTask: null });
}

function setClock(_history, device, { clockOffsetMs }) {
  device.clockOffsetMs = clockOffsetMs;
}

const ACTIONS = {
  editTask,
  deleteTask,
  undoLastWrite,
  openEditor,
  saveEditor,
  syncDevice,
  restartDevice,
  setClock,
};

function runStep(history, step) {
  history.time += step.elapsedMs;
  return ACTIONS[step.action](history, history.devices[step.deviceIndex], step);
}

async function readState({ database }) {
  return {
    tasks: await database.listRecords("tasks"),
    copies: await database.listRecords("conflictCopies"),
    ...(await database.read(countPendingChanges)),
  };
}

/**
 * Runs `steps`, then syncs every device. Returns the state of each device and of the server, the
 * saved titles that no device knowingly replaced, and the tombstone of each delete.
 */
export async function replayHistory({ clockOffsets, steps }) {
  const apiUrl = process.env.TEST_API_URL;
  const { user, sessionToken } = await createSession(apiUrl, `dev:${createEmail()}`);
  const devices = await Promise.all(clockOffsets.map((offsetMs) => createDevice(user, offsetMs)));
  const history = {
    user,
    devices,
    apiClient: createApiClient({ apiUrl, sessionToken, onUnauthorized() {} }),
    time: START_TIME,
    titleCount: 0,
    expectedTitles: new Set(),
    replacedTasks: [],
    deletions: [],
  };

  for (const step of steps) await runStep(history, step);
  const newDevice = await createDevice(user);
  for (const device of [...devices, ...devices, newDevice]) await syncDevice(history, device);

  return {
    deviceStates: await Promise.all(devices.map(readState)),
    serverState: await readState(newDevice),
    expectedTitles: [...history.expectedTitles],
    deletions: history.deletions,
  };
}
