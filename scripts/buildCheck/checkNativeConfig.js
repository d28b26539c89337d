import assert from "node:assert/strict";

import { runExpo } from "./runExpo";

function assertAndroidPermissions(android, names) {
  const permissions = android.manifest.manifest["uses-permission"]
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"]);
  for (const name of names) {
    assert.ok(
      permissions.includes(`android.permission.${name}`),
      `The Android manifest lacks ${name}`,
    );
  }
}

function checkCalendarConfig({ ios, android }) {
  assertAndroidPermissions(android, ["READ_CALENDAR", "WRITE_CALENDAR"]);
  assert.match(ios.infoPlist.NSCalendarsUsageDescription, /^Heartwood /);
  assert.match(ios.infoPlist.NSCalendarsFullAccessUsageDescription, /^Heartwood /);
  const reminderKeys = Object.keys(ios.infoPlist).filter((key) => key.startsWith("NSReminders"));
  assert.deepEqual(reminderKeys, [], "Info.plist must not ask for Reminders");
}

function checkCaptureConfig({ ios, android }) {
  const { manifest } = android.manifest;
  const sharedMimeTypes = manifest.application[0].activity[0]["intent-filter"]
    .filter((filter) => filter.action[0].$["android:name"] === "android.intent.action.SEND")
    .flatMap((filter) => filter.data.map((data) => data.$["android:mimeType"]));
  const shareScheme = android.strings.resources.string.find(
    (resource) => resource.$.name === "share_into_scheme",
  );

  for (const resource of ["Camera", "Microphone", "PhotoLibrary"]) {
    assert.match(ios.infoPlist[`NS${resource}UsageDescription`], /^Heartwood /);
  }
  assertAndroidPermissions(android, ["CAMERA", "RECORD_AUDIO"]);
  assert.ok(!ios.infoPlist.UIBackgroundModes?.includes("audio"), "Background audio must be off");
  assert.deepEqual(sharedMimeTypes, ["text/plain", "image/*"]);
  // expo-sharing copies the app's `scheme` as it is, so that must be one string and not a list.
  assert.equal(shareScheme._, "heartwood");
  assert.deepEqual(ios.entitlements["com.apple.security.application-groups"], [
    "group.app.heartwood.mobile",
  ]);
}

export function checkNativeConfig() {
  const { ios, android } = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal
    .modResults;
  const [application] = android.manifest.manifest.application;
  const iosSchemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  const androidSchemes = application.activity[0]["intent-filter"]
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$["android:scheme"]);

  for (const scheme of ["heartwood", "app.heartwood.mobile"]) {
    assert.ok(iosSchemes.includes(scheme), `Info.plist lacks the scheme ${scheme}`);
    assert.ok(androidSchemes.includes(scheme), `The Android manifest lacks the scheme ${scheme}`);
  }
  assert.equal(application.$["android:allowBackup"], "false");
  checkCaptureConfig({ ios, android });
  checkCalendarConfig({ ios, android });
}
