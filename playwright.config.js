const { defineConfig } = require("@playwright/test");

const { LAUNCH_OPTIONS, PHONE_OPTIONS } = require("./e2e/support/browserOptions");

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: require.resolve("./e2e/support/globalSetup"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
