import { TimeoutError } from "es-toolkit/error/TimeoutError";
import { useState } from "react";

import { useIsOnline } from "../../context/connectivity";
import { useSessionManager, useSessionState } from "../../context/session";

const OFFLINE_MESSAGE = "Connect once to sign in";
const SIGN_OUT_MESSAGES = {
  expired: "Please sign in again. Your changes are safe on this phone.",
  deleted: "Your account and everything in it were deleted.",
};

function describeSignInError(error) {
  if (error.code === "ERR_NETWORK") return OFFLINE_MESSAGE;
  if (error.code === "ERR_CANCELED" || error instanceof TimeoutError)
    return "That took too long. Please try again.";
  return "Signing in didn't work. Please try again.";
}

export function useSignInController() {
  const sessionManager = useSessionManager();
  const { signOutReason } = useSessionState();
  const isOnline = useIsOnline();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn() {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await sessionManager.signIn();
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    }
    setIsSigningIn(false);
  }

  function getMessage() {
    if (!isOnline) return OFFLINE_MESSAGE;
    if (errorMessage) return errorMessage;
    return SIGN_OUT_MESSAGES[signOutReason] ?? null;
  }

  const hasFailed = isOnline && errorMessage !== null;
  return { isSigningIn, isOnline, hasFailed, message: getMessage(), signIn };
}
