import { setTimeout as sleep } from "node:timers/promises";

import { WebSocket } from "ws";

import { createMemoryCalendar } from "../dev/fakes/memoryCalendar";
import { createRecordingNotifier } from "../dev/fakes/recordingNotifier";
import { createSessionManager } from "../sync/sessionManager";
import { addTestShortcuts } from "./database";
import { createEmail } from "./email";
import { createFakeExportFiles } from "./fakes/exportFiles";
import { createFakeMediaFiles } from "./fakes/mediaFiles";
import { createFakeSecretStore } from "./fakes/secretStore";
import { createNodeSqlite } from "./nodeSqlite";

const WAIT_TIMEOUT_MS = 20_000;
const sessionManagers = [];

globalThis.WebSocket ??= WebSocket;

/** A phone without screens: the real session manager on fake services, against the real server. */
export async function createSessionDevice(email = createEmail()) {
  const services = {
    apiUrl: process.env.TEST_API_URL,
    connectivity: { isOnline: () => true },
    deviceCalendar: createMemoryCalendar(),
    exportFiles: createFakeExportFiles(),
    googleSignIn: { requestIdToken: jest.fn(async () => `dev:${email}`) },
    locale: { getSettings: () => ({ timeZone: "UTC" }) },
    mediaFiles: createFakeMediaFiles(),
    notifier: { ...createRecordingNotifier(), rescheduleAll: jest.fn() },
    secretStore: createFakeSecretStore(),
    sqlite: createNodeSqlite(),
  };
  const sessionManager = launchApp(services);
  await sessionManager.restoreSession();
  await sessionManager.signIn();
  const getAccount = () => sessionManager.stateStore.getState().account;

  return {
    services,
    sessionManager,
    user: getAccount().user,
    getAccount,
    getDatabase: () => addTestShortcuts(getAccount().database),
  };
}

export function launchApp(services) {
  sessionManagers.push(createSessionManager(services));
  return sessionManagers.at(-1);
}

export function stopAllDevices() {
  for (const { stateStore } of sessionManagers.splice(0)) stateStore.getState().account?.stopSync();
}

export async function waitUntil(condition) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`condition is false after ${WAIT_TIMEOUT_MS} ms`);
    await sleep(20);
  }
}
