const { existsSync } = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
// Chromium renders its address bar's popups for each window, which takes seconds of CPU time.
const POPUP_FEATURES = ["WebUIOmniboxPopup", "WebUIOmniboxAimPopup"];
// `--disable-features` replaces Playwright's own list, so the entries that matter here are repeated.
const PLAYWRIGHT_DISABLED_FEATURES = [
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** Returns undefined if none is on PATH; Playwright then uses its own download. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
}

const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    `--disable-features=${[...POPUP_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES]}`,
    "--disable-gpu",
    "--disable-quic",
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
  ],
};

// The preview takes its font scale from the browser's font size, which is 16 by default.
const LARGE_TEXT_LAUNCH_OPTIONS = {
  ...LAUNCH_OPTIONS,
  args: [...LAUNCH_OPTIONS.args, "--blink-settings=defaultFontSize=32"],
};

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "UTC" };

module.exports = { LARGE_TEXT_LAUNCH_OPTIONS, LAUNCH_OPTIONS, PHONE_OPTIONS };
