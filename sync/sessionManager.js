import { createStore } from "zustand/vanilla";

import { createSession } from "../api/apiClient";
import { createOperationQueue } from "../storage/operationQueue";
import { openSessionStore } from "../storage/sessionStore";
import { countUnsyncedItems } from "../storage/unsyncedItems";
import { openAccount } from "./account";
import { deleteUserData, releaseDevice } from "./deviceCleanup";

const ACCOUNT_DELETED_CODE = "account_deleted";

/**
 * @typedef {object} SessionState
 * @property {"loading" | "failed" | "signedOut" | "signedIn"} status
 * @property {object | null} account
 * @property {"requested" | "expired" | "deleted" | null} signOutReason
 * @property {"system" | "light" | "dark"} appearance It belongs to the phone, not to an account.
 */

/** Resolves to the reason for which the session ends, also if the server cannot be reached. */
async function revokeSession(apiClient) {
  try {
    await apiClient.deleteSession();
  } catch (error) {
    if (error.response?.data?.code === ACCOUNT_DELETED_CODE) return "deleted";
    console.info("Revoking the session failed:", error.message);
  }
  return "requested";
}

/** Owns the signed-in account. It is independent of React, so work without a screen can use it. */
export function createSessionManager(services) {
  /** @type {import("zustand").StoreApi<SessionState>} */
  const stateStore = createStore(() => ({
    status: "loading",
    account: null,
    signOutReason: null,
    appearance: "system",
  }));
  // A sign-in must not open a database that a sign-out is still deleting.
  const enqueueTransition = createOperationQueue();
  const getAccount = () => stateStore.getState().account;
  let sessionStore;
  let signingOutAccount = null;

  async function canDeleteData(account, signOutReason) {
    if (signOutReason !== "requested") return signOutReason === "deleted";
    const { totalCount } = await account.database.read(countUnsyncedItems);
    return totalCount === 0;
  }

  function endSession(account, signOutReason) {
    return enqueueTransition(async () => {
      if (getAccount() !== account) return;
      const userId = account.user.id;
      stateStore.setState({ status: "signedOut", account: null, signOutReason });
      const deletesData = await canDeleteData(account, signOutReason);
      await account.close();
      // After an expiry the same user usually returns, so reminders keep ringing.
      if (signOutReason === "expired") return sessionStore.deleteToken(userId);

      if (deletesData) await deleteUserData(services, userId);
      await releaseDevice(services, userId);
      await sessionStore.deleteUser();
    });
  }

  function handleUnauthorized(account, code) {
    if (code === ACCOUNT_DELETED_CODE) endSession(account, "deleted");
    // A request that is open during a sign-out gets a 401, which is no expiry.
    else if (account !== signingOutAccount) endSession(account, "expired");
  }

  async function startSession(session) {
    const onUnauthorized = (code) => handleUnauthorized(account, code);
    const account = await openAccount({ services, session, onUnauthorized });
    stateStore.setState({ status: "signedIn", account, signOutReason: null });
  }

  async function loadCachedSession() {
    if (getAccount()) return;
    try {
      sessionStore ??= await openSessionStore(services);
      stateStore.setState({ appearance: await sessionStore.loadAppearance() });
      const session = await sessionStore.loadSession();
      if (session) await startSession(session);
      else stateStore.setState({ status: "signedOut" });
    } catch (error) {
      console.error("Restoring the session failed:", error.message);
      stateStore.setState({ status: "failed" });
    }
  }

  async function replaceSession(session) {
    const previousUser = await sessionStore.loadUser();
    if (previousUser && previousUser.id !== session.user.id) {
      await releaseDevice(services, previousUser.id);
    }
    await sessionStore.saveSession(session);
    await startSession(session);
  }

  return {
    stateStore,

    /** Opens the cached session, unless it is open, without a network request. */
    restoreSession: () => enqueueTransition(loadCachedSession),

    /** Does nothing if the user cancels Google's prompt. */
    async signIn() {
      const idToken = await services.googleSignIn.requestIdToken();
      if (!idToken) return;
      const session = await createSession(services.apiUrl, idToken);
      await enqueueTransition(() => replaceSession(session));
    },

    async refreshSession() {
      const account = getAccount();
      const sessionToken = await account.apiClient.refreshSession();
      await enqueueTransition(async () => {
        if (getAccount() === account)
          await sessionStore.saveSession({ user: account.user, sessionToken });
      });
    },

    /** Works offline. The user's data stays on this device if any of it is not on the server. */
    async signOut() {
      const account = getAccount();
      signingOutAccount = account;
      account.stopSync();
      await endSession(account, await revokeSession(account.apiClient));
    },

    /** Rejects, and keeps the local data, unless the server confirms the deletion. */
    async deleteAccount() {
      const account = getAccount();
      await account.apiClient.deleteAccount();
      await endSession(account, "deleted");
    },

    async saveAppearance(appearance) {
      stateStore.setState({ appearance });
      await sessionStore.saveAppearance(appearance);
    },
  };
}
