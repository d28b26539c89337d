import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 7_000_000;
// The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript.
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => !name.endsWith(".map")),
  );
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(
    sources.includes("/services/secretStore.js"),
    `The ${platform} bundle lacks the device services`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e|scripts)\//.test(source)),
    [],
  );
  assert.ok(!bundle.includes("demo@example.com"), `The ${platform} bundle holds a test login`);
  assert.ok(
    bundle.length < MAX_BUNDLE_BYTES,
    `The ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, got ${bundle.length}`,
  );
}

export function checkBundles() {
  const bytecodeOptions = HAS_HERMES_COMPILER ? [] : ["--no-bytecode"];
  runExpo(
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--output-dir",
    OUTPUT_DIRECTORY,
    "--source-maps",
    ...bytecodeOptions,
  );
  checkBundle("ios");
  checkBundle("android");
}
