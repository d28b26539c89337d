import { screen } from "expo-router/testing-library";

import { createTestApp, pressControl } from "../../test/renderApp";

test("Profile shows a denied microphone permission", async () => {
  const app = await createTestApp();
  app.services.audio.hasPermission.mockResolvedValue(false);

  await app.renderAt("/profile");

  expect(await screen.findByRole("button", { name: /^Microphone, .*Off$/ })).toBeOnTheScreen();
});

test("Profile's camera row opens the system settings", async () => {
  const app = await createTestApp();
  await app.renderAt("/profile");

  await pressControl("Camera, Allowed");

  expect(app.services.camera.openSettings).toHaveBeenCalledTimes(1);
});
