import { createStore } from "zustand/vanilla";

import { createSession } from "../api/apiClient";
import { openSessionStore } from "../storage/sessionStore";
import { openAccount } from "./account";

/**
 * Owns the signed-in account. It is independent of React, so work without a screen can use it.
 * Its state is `{status: "loading" | "failed" | "signedOut" | "signedIn", account, signOutReason}`.
 */
export function createSessionManager(services) {
  const stateStore = createStore(() => ({ status: "loading", account: null, signOutReason: null }));
  let sessionStore;

  /** Clears the token and keeps the data, so the same user resumes with every pending change. */
  async function endSession(account, signOutReason) {
    if (stateStore.getState().account !== account) return;
    stateStore.setState({ status: "signedOut", account: null, signOutReason });
    await sessionStore.clearSession(account.user.id);
    await account.close();
  }

  async function startSession(session) {
    const account = await openAccount({
      services,
      session,
      onUnauthorized: () => endSession(account, "expired"),
    });
    stateStore.setState({ status: "signedIn", account, signOutReason: null });
  }

  return {
    stateStore,

    /** Opens the cached session without a network request. */
    async restoreSession() {
      try {
        sessionStore ??= await openSessionStore(services);
        const session = await sessionStore.loadSession();
        if (session) await startSession(session);
        else stateStore.setState({ status: "signedOut" });
      } catch (error) {
        console.error("Restoring the session failed:", error.message);
        stateStore.setState({ status: "failed" });
      }
    },

    /** Does nothing if the user cancels Google's prompt. */
    async signIn() {
      const idToken = await services.googleSignIn.requestIdToken();
      if (!idToken) return;
      const session = await createSession(services.apiUrl, idToken);
      await sessionStore.saveSession(session);
      await startSession(session);
    },
  };
}
