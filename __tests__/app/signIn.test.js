import { TimeoutError } from "es-toolkit/error/TimeoutError";
import { screen } from "expo-router/testing-library";

import { createTestApp, pressControl } from "../../test/renderApp";

test("a timeout of Google's code exchange is reported as a timeout", async () => {
  const { services, renderAt } = await createTestApp({ isSignedIn: false });
  services.connectivity.setIsOnline(true);
  services.googleSignIn = { requestIdToken: () => Promise.reject(new TimeoutError()) };
  await renderAt("/sign-in");

  await pressControl("Continue with Google");

  expect(await screen.findByText("That took too long. Please try again.")).toBeOnTheScreen();
});
