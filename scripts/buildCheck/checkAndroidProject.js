import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const { Manifest, Paths, Scheme } = AndroidConfig;

const EXPECTED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WRITE_CALENDAR",
].map((name) => `android.permission.${name}`);

function getName(element) {
  return element.$["android:name"];
}

/** Gradle merges these into the app's manifest. Those of Maven artifacts are not on disk. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const manifestPaths = Object.keys(packages)
    .filter((directory) => directory.startsWith("node_modules/"))
    .map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
}

async function checkPermissions(appManifest) {
  const elements = [appManifest, ...(await readLibraryManifests())].flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const permissions = new Set(elements.map(getName));
  for (const element of elements) {
    if (element.$["tools:node"] === "remove") permissions.delete(getName(element));
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function listMimeTypes(manifest, action) {
  return Manifest.getMainActivityOrThrow(manifest)
    ["intent-filter"].filter((filter) => getName(filter.action[0]) === action)
    .flatMap((filter) => filter.data.map((data) => data.$["android:mimeType"]));
}

function checkShareTarget(manifest, strings) {
  assert.deepEqual(listMimeTypes(manifest, "android.intent.action.SEND"), [
    "text/plain",
    "image/*",
  ]);
  assert.deepEqual(listMimeTypes(manifest, "android.intent.action.SEND_MULTIPLE"), ["image/*"]);
  // expo-sharing copies the app's `scheme` as it is, so that must be one string and not a list.
  assert.match(strings, /<string name="share_into_scheme"[^>]*>heartwood</);
}

/** The prebuilt expo-camera links ML Kit whatever this Gradle property says. */
function checkBarcodeScannerExcluded(projectDirectory) {
  const properties = readFileSync(path.join(projectDirectory, "android/gradle.properties"), "utf8");
  const { autolinking } = JSON.parse(readFileSync("package.json", "utf8")).expo;
  assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  assert.deepEqual(autolinking.android.buildFromSource, ["expo-camera"]);
}

export async function checkAndroidProject(projectDirectory) {
  const sourceDirectory = path.join(projectDirectory, "android/app/src/main");
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, "AndroidManifest.xml"),
  );
  const strings = readFileSync(path.join(sourceDirectory, "res/values/strings.xml"), "utf8");
  const mainActivity = await Paths.getMainActivityAsync(projectDirectory);
  const application = Manifest.getMainApplicationOrThrow(manifest).$;
  const schemes = Scheme.getSchemesFromManifest(manifest);

  await checkPermissions(manifest);
  checkShareTarget(manifest, strings);
  checkBarcodeScannerExcluded(projectDirectory);
  for (const scheme of ["heartwood", "app.heartwood.mobile"]) {
    assert.ok(schemes.includes(scheme), `The Android manifest lacks the scheme ${scheme}`);
  }
  assert.equal(application["android:allowBackup"], "false");
  assert.equal(application["android:usesCleartextTraffic"], undefined);
  assert.match(mainActivity.contents, /store-new-intent[^]*reset-replayed-intent/);
}
