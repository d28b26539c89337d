import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";

const APP_GROUP_ENTITLEMENTS = {
  "com.apple.security.application-groups": ["group.app.heartwood.mobile"],
};
const EXPECTED_USAGE_KEYS = [
  "NSCalendarsFullAccessUsageDescription",
  "NSCalendarsUsageDescription",
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds this key, and a build phase of its own removes it from a release.
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

function readPlist(projectDirectory, relativePath) {
  return { ...plist.parse(readFileSync(path.join(projectDirectory, "ios", relativePath), "utf8")) };
}

function checkUsageDescriptions(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) assert.match(infoPlist[key], /^Heartwood /);
}

function checkShareExtension(infoPlist) {
  assert.equal(infoPlist.MainTargetUrlScheme, "heartwood");
  assert.deepEqual(
    { ...infoPlist.NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
    {
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsImageWithMaxCount: 10,
    },
  );
}

export function checkIosProject(projectDirectory) {
  const infoPlist = readPlist(projectDirectory, "Heartwood/Info.plist");
  const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  checkUsageDescriptions(infoPlist);
  checkShareExtension(readPlist(projectDirectory, "expo-sharing-extension/Info.plist"));
  for (const scheme of ["heartwood", "app.heartwood.mobile"]) {
    assert.ok(schemes.includes(scheme), `Info.plist lacks the scheme ${scheme}`);
  }
  for (const target of ["Heartwood", "expo-sharing-extension"]) {
    const entitlements = readPlist(projectDirectory, `${target}/${target}.entitlements`);
    assert.deepEqual(entitlements, APP_GROUP_ENTITLEMENTS);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes, ["fetch", "processing"]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}
