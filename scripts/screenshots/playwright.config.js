const { defineConfig } = require("@playwright/test");

const { LARGE_TEXT_LAUNCH_OPTIONS } = require("../../e2e/support/browserOptions");
const e2eConfig = require("../../playwright.config");

// "phone" writes to screenshots/dark/ and screenshots/light/. Tests tagged @main also run at the
// other sizes, which write to screenshots/<name>/.
module.exports = defineConfig({
  ...e2eConfig,
  testDir: ".",
  testMatch: "*.screens.js",
  outputDir: "../../test-results",
  timeout: 360_000,
  expect: { timeout: 60_000 },
  use: { ...e2eConfig.use, actionTimeout: 60_000 },
  projects: [
    { name: "narrow", grep: /@main/, use: { viewport: { width: 320, height: 640 } } },
    { name: "tablet", grep: /@main/, use: { viewport: { width: 834, height: 1112 } } },
    { name: "large-text", grep: /@main/, use: { launchOptions: LARGE_TEXT_LAUNCH_OPTIONS } },
    { name: "readme", testMatch: "readmeImage.js" },
    { name: "phone" },
  ],
});
