import { Buffer } from "node:buffer";

import { range } from "es-toolkit/math/range";

import { buildZipFile } from "../../test/importFixtures";
import { pressControl } from "./steps";

/** Large enough that its import is still running when a test looks at it. */
export function buildLargeVault() {
  const entries = range(15_000).map((index) => [`Note ${index}.md`, `See [[Note ${index + 1}]].`]);
  return buildZipFile(Object.fromEntries(entries), { level: 0 });
}

export async function openImportScreen(page) {
  await pressControl(page, "Profile");
  await pressControl(page, /^Import, /);
}

export async function chooseImportFile(page, { name, bytes }) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) });
}
