import { createApiClient } from "../../api/apiClient";
import { saveCaptureDraft } from "../../storage/captures";
import { runBackgroundSync } from "../../sync/backgroundSync";
import { createTestDatabase } from "../../test/database";
import { createEmail } from "../../test/email";
import {
  createSessionDevice,
  launchApp,
  stopAllDevices,
  waitUntil,
} from "../../test/sessionDevices";

const NO_DATA = { taskCount: 0, fileCount: 0, secretCount: 0 };
let device;

async function readLocalData({ services, user }) {
  const database = await createTestDatabase({ user, sqlite: services.sqlite });
  return {
    taskCount: (await database.listRecords("tasks")).length,
    fileCount: services.mediaFiles.files.size,
    secretCount: services.secretStore.secrets.size,
  };
}

function getStoredToken({ services, user }) {
  return services.secretStore.getSecret(`heartwood.${user.id}.sessionToken`);
}

async function expireSession({ getAccount, sessionManager }) {
  await getAccount().apiClient.deleteSession();
  await getAccount().syncEngine.requestSync();
  await sessionManager.restoreSession();
}

beforeEach(async () => {
  jest.spyOn(console, "info").mockImplementation();
  device = await createSessionDevice();
  await device.getDatabase().saveRecord("tasks", { title: "Dig" });
  await device.getAccount().mediaStore.saveFile({ uri: "file:///photo", extension: "jpg" });
  await device.services.secretStore.setSecret(`heartwood.${device.user.id}.aiKey`, "key");
});

afterEach(stopAllDevices);

test("a sign-out after a sync clears the device", async () => {
  await device.getAccount().syncAll();

  await device.sessionManager.signOut();

  expect(await readLocalData(device)).toEqual(NO_DATA);
});

test("a sign-out revokes the token", async () => {
  const { apiUrl } = device.services;
  const apiClient = createApiClient({
    apiUrl,
    sessionToken: await getStoredToken(device),
    onUnauthorized() {},
  });

  await device.sessionManager.signOut();

  await expect(apiClient.pullChanges(null)).rejects.toThrow("401");
});

test("a sign-out with an unfinished upload keeps the database and media", async () => {
  device.getAccount().mediaQueue.stop();
  await device.getAccount().syncAll();

  await device.sessionManager.signOut();

  expect(await readLocalData(device)).toEqual({ taskCount: 1, fileCount: 1, secretCount: 0 });
});

test("a sign-out with a half-typed capture keeps the database", async () => {
  await device.getAccount().syncAll();
  await device.getDatabase().runWrite(saveCaptureDraft, { text: "Buy tw", isLink: false });

  await device.sessionManager.signOut();

  expect(await readLocalData(device)).toMatchObject({ taskCount: 1 });
});

test("a 401 during a sign-out does not keep the device from being cleared", async () => {
  const { apiClient, syncAll } = device.getAccount();
  const { deleteSession } = apiClient;
  await syncAll();
  apiClient.deleteSession = () => deleteSession().then(() => apiClient.pullChanges(null));

  await device.sessionManager.signOut();

  expect(await readLocalData(device)).toEqual(NO_DATA);
});

test("a record that is pending at sign-out syncs after the next sign-in", async () => {
  await device.getAccount().syncAll();
  await device.getDatabase().saveRecord("projects", { title: "Garden" });
  await device.sessionManager.signOut();

  await device.sessionManager.signIn();
  await device.getAccount().syncAll();

  const { records } = await device.getAccount().apiClient.pullChanges(null);
  expect(records.projects).toMatchObject([{ title: "Garden" }]);
});

test.each(["signOut", "deleteAccount"])("%s cancels every notification", async (method) => {
  await device.sessionManager[method]();

  expect(device.services.notifier.rescheduleAll).toHaveBeenLastCalledWith([]);
});

test("signing out dismisses the delivered notifications", async () => {
  const { notifier } = device.services;
  notifier.delivered.set("focus", { identifier: "focus", target: { type: "focus", id: "1" } });

  await device.sessionManager.signOut();

  expect(await notifier.listDelivered()).toEqual([]);
});

test("a 401 deletes only the token", async () => {
  await expireSession(device);

  expect(await getStoredToken(device)).toBeNull();
  expect(await readLocalData(device)).toEqual({ taskCount: 1, fileCount: 1, secretCount: 1 });
});

test("the same user's sign-in after a 401 leaves the notifications", async () => {
  await expireSession(device);

  await device.sessionManager.signIn();

  expect(device.services.notifier.rescheduleAll).not.toHaveBeenCalled();
});

test("another user's sign-in cancels the previous user's notifications", async () => {
  await expireSession(device);
  device.services.googleSignIn.requestIdToken.mockResolvedValue(`dev:${createEmail()}`);

  await device.sessionManager.signIn();

  expect(device.services.notifier.rescheduleAll).toHaveBeenLastCalledWith([]);
});

test("deleting the account wipes the device, unsynced data included", async () => {
  await device.sessionManager.deleteAccount();

  expect(await readLocalData(device)).toEqual(NO_DATA);
});

test("a refused deletion keeps the local data", async () => {
  jest.spyOn(device.getAccount().apiClient, "deleteAccount").mockRejectedValue(new Error("503"));

  await expect(device.sessionManager.deleteAccount()).rejects.toThrow("503");

  expect(await readLocalData(device)).toEqual({ taskCount: 1, fileCount: 1, secretCount: 2 });
});

test("a connected device wipes itself when another deletes the account", async () => {
  const otherDevice = await createSessionDevice(device.user.email);
  await device.getAccount().syncAll();
  device.getAccount().liveConnection.connect();

  await otherDevice.sessionManager.deleteAccount();
  await waitUntil(async () => !(await getStoredToken(device)));

  expect(await readLocalData(device)).toEqual(NO_DATA);
});

test("a refresh stores the new token", async () => {
  jest.spyOn(device.getAccount().apiClient, "refreshSession").mockResolvedValue("new-token");

  await device.sessionManager.refreshSession();

  expect(await getStoredToken(device)).toBe("new-token");
});

test("a refresh that ends after a sign-out stores no token", async () => {
  jest.spyOn(device.getAccount().apiClient, "refreshSession").mockImplementation(async () => {
    await device.sessionManager.signOut();
    return "new-token";
  });

  await device.sessionManager.refreshSession();

  expect(await getStoredToken(device)).toBeNull();
});

test("a background launch pushes the pending changes", async () => {
  device.getAccount().stopSync();

  await runBackgroundSync(launchApp(device.services));

  const { records } = await device.getAccount().apiClient.pullChanges(null);
  expect(records.tasks).toMatchObject([{ title: "Dig" }]);
});
