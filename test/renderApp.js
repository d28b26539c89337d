import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { ServicesContext } from "../context/services";
import { SessionManagerContext } from "../context/session";
import { openSessionStore } from "../storage/sessionStore";
import { createSessionManager } from "../sync/sessionManager";
import { addTestShortcuts, TEST_USER } from "./database";
import { createFakeServices } from "./fakes/createFakeServices";

async function saveTestSession(services) {
  const sessionStore = await openSessionStore(services);
  await sessionStore.saveSession({ user: TEST_USER, sessionToken: "test-token" });
}

/**
 * The real app on fake services, signed in, with sync stopped and fake timers set to `now`.
 * Fill `database`, then call `renderAt(url)`.
 */
export async function createTestApp({ now = "2027-01-12T09:00:00.000Z", isSignedIn = true } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices();
  if (isSignedIn) await saveTestSession(services);
  const sessionManager = createSessionManager(services);
  await sessionManager.restoreSession();
  const { account } = sessionManager.stateStore.getState();
  account?.stopSync();

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>
      </ServicesContext>
    );
  }

  async function renderAt(initialUrl) {
    renderRouter("./app", { initialUrl, wrapper: Providers });
    await advanceTime(0);
  }

  /** Drops everything that is not in the database, as the death of the process does. */
  async function relaunchApp() {
    screen.unmount();
    await renderAt("/");
  }

  /** Signs in to a rendered app without a request. */
  async function signIn() {
    await saveTestSession(services);
    await act(async () => {
      await sessionManager.restoreSession();
      sessionManager.stateStore.getState().account.stopSync();
    });
    await advanceTime(0);
  }

  return {
    services,
    account,
    database: account && addTestShortcuts(account.database),
    renderAt,
    relaunchApp,
    signIn,
  };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
