import { withTimeout } from "es-toolkit/promise/withTimeout";
import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { Platform } from "react-native";

import { GOOGLE_CLIENT_IDS } from "../constants/environment";
import { SIGN_IN_TIMEOUT_MS } from "../constants/timing";

const DISCOVERY = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

export const googleSignIn = {
  /** Runs the authorization code flow with PKCE. Resolves to null if the user cancels. */
  async requestIdToken() {
    const clientId = GOOGLE_CLIENT_IDS[Platform.OS];
    if (!clientId)
      throw new Error(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID is not set`);

    const redirectUri = `${applicationId}:/oauthredirect`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ["openid", "profile", "email"],
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(DISCOVERY);
    if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
    if (result.type !== "success") return null;

    const exchange = {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    };
    const { idToken } = await withTimeout(
      () => exchangeCodeAsync(exchange, DISCOVERY),
      SIGN_IN_TIMEOUT_MS,
    );
    return idToken;
  },
};
