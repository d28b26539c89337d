import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";

import { googleSignIn } from "../../services/googleSignIn";

jest.mock("expo-application", () => ({ applicationId: "app.heartwood.mobile" }));
jest.mock("expo-auth-session", () => ({
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(),
  Prompt: { SelectAccount: "select_account" },
}));
jest.mock("../../constants/environment", () => ({ GOOGLE_CLIENT_IDS: { ios: "ios-client" } }));

function mockPromptResult(result) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: "verifier",
    promptAsync: async () => result,
  }));
}

beforeEach(() => exchangeCodeAsync.mockResolvedValue({ idToken: "id-token" }));

test("a completed prompt resolves to the ID token", async () => {
  mockPromptResult({ type: "success", params: { code: "code" } });

  expect(await googleSignIn.requestIdToken()).toBe("id-token");
});

test("the code is exchanged with the PKCE verifier and a single-slash redirect", async () => {
  mockPromptResult({ type: "success", params: { code: "code" } });

  await googleSignIn.requestIdToken();

  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: "ios-client",
    redirectUri: "app.heartwood.mobile:/oauthredirect",
    code: "code",
    extraParams: { code_verifier: "verifier" },
  });
});

test.each([
  { type: "cancel" },
  { type: "dismiss" },
  { type: "error", params: { error: "access_denied" } },
])("the prompt result %j is a cancellation", async (result) => {
  mockPromptResult(result);

  expect(await googleSignIn.requestIdToken()).toBeNull();
});
