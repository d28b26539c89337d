const { defineConfig } = require("@playwright/test");

const e2eConfig = require("../../playwright.config");

// Each project writes to screenshots/<name>/. Tests tagged @main also run at the other sizes.
module.exports = defineConfig({
  ...e2eConfig,
  testDir: ".",
  testMatch: "*.screens.js",
  outputDir: "../../test-results",
  projects: [
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "light", use: { colorScheme: "light" } },
    { name: "narrow", grep: /@main/, use: { viewport: { width: 320, height: 640 } } },
    { name: "tablet", grep: /@main/, use: { viewport: { width: 834, height: 1112 } } },
  ],
});
