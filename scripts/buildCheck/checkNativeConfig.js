import assert from "node:assert/strict";

import { runExpo } from "./runExpo";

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
}
