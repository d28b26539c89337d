import { Platform } from "react-native";

import { fillDemoAccount, isDemoAddress } from "../demo/fillDemoAccount";
import { chooseAccount } from "./AccountChooser";

/** A stand-in for Google. In a browser, `?account=<email>` skips the chooser. */
export function createDevSignIn(apiUrl) {
  const presetEmail =
    Platform.OS === "web" ? new URLSearchParams(window.location.search).get("account") : null;

  return {
    async requestIdToken() {
      const email = presetEmail ?? (await chooseAccount());
      if (!email) return null;
      const idToken = `dev:${email}`;
      if (isDemoAddress(email)) await fillDemoAccount(apiUrl, idToken);
      return idToken;
    },
  };
}
