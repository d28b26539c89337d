import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./checkAndroidProject";
import { checkIosProject } from "./checkIosProject";
import { runExpo } from "./runExpo";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

/** Generates both native projects in a copy, which leaves a developer's own ones untouched. */
export async function checkNativeConfig() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "heartwood-prebuild-"));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
    runExpo("prebuild", projectDirectory, "--no-install");

    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
