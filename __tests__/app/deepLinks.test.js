import { act, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { redirectSystemPath } from "../../app/+native-intent";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

const SHEET_CLOSE_DURATION_MS = 1000;

async function emitUrl(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await advanceTime(SHEET_CLOSE_DURATION_MS);
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

test.each([
  ["app.heartwood.mobile:/oauthredirect?code=1", null],
  ["heartwood://expo-sharing", "/inbox"],
  ["heartwood:///", "/"],
  ["heartwood://capture", "/capture"],
  ["heartwood:///focus?projectId=1", "/focus?projectId=1"],
])("the system URL %s maps to %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

test.each([
  "/projects/unknown",
  "/notes/unknown",
  "/habits/unknown",
  "/capture",
  "/today",
  "/review",
  "/focus",
  "/search",
  "/reminders",
  "/profile",
  "/profile/import",
])("Back leads from a cold start at %s to the Forest", async (url) => {
  const { renderAt } = await createTestApp();
  await renderAt(url);

  await pressControl("Back");

  expect(screen).toHavePathname("/");
});

test("a link that launched the app signed out opens after sign-in", async () => {
  Linking.getInitialURL.mockResolvedValue("heartwood://capture");
  const { renderAt, signIn } = await createTestApp({ isSignedIn: false });
  await renderAt("/capture");

  await signIn();

  expect(screen).toHavePathname("/capture");
});

test("Google's redirect does not replace a link that waits for sign-in", async () => {
  const { renderAt, signIn } = await createTestApp({ isSignedIn: false });
  await renderAt("/");
  await emitUrl("heartwood://today");
  await emitUrl("app.heartwood.mobile:/oauthredirect?code=1");

  await signIn();

  expect(screen).toHavePathname("/today");
});

test("Back leads from a deferred link to the Forest", async () => {
  const { renderAt, signIn } = await createTestApp({ isSignedIn: false });
  await renderAt("/");
  await emitUrl("heartwood://today");
  await signIn();

  await pressControl("Back");

  expect(screen).toHavePathname("/");
});

test("a link closes a sheet that would cover its screen", async () => {
  const { renderAt } = await createTestApp();
  await renderAt("/");
  await pressControl("New project");

  await emitUrl("heartwood://today");

  expect(screen.queryByLabelText("Title")).not.toBeOnTheScreen();
});

test("a link leaves a sheet with typed text open", async () => {
  const { renderAt } = await createTestApp();
  await renderAt("/");
  await pressControl("New project");
  await fillField("Title", "Garden");

  await emitUrl("heartwood://today");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Garden");
});
