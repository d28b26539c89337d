/** @jest-environment node */
import { execFileSync } from "node:child_process";

import withLatestIntent from "../../plugins/withLatestIntent";

const TEMPLATE_ARCHIVE_PATH = "node_modules/expo/template.tgz";
const ACTIVITY_PATH = "package/android/app/src/main/java/com/helloworld/MainActivity.kt";

async function generateMainActivity() {
  const contents = execFileSync("tar", ["-xzOf", TEMPLATE_ARCHIVE_PATH, ACTIVITY_PATH]).toString();
  const { modResults } = await withLatestIntent({}).mods.android.mainActivity({
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test("MainActivity resets a replayed share or deep link before the libraries read it", async () => {
  expect(await generateMainActivity()).toMatch(
    /fun onCreate\([^]*intent\.type != null \|\| intent\.data != null[^]*super\.onCreate\(/,
  );
});

test("MainActivity stores a new intent, so a deep link survives process death", async () => {
  expect(await generateMainActivity()).toMatch(
    /class MainActivity[^]*fun onNewIntent\(.*\n\s*setIntent\(intent\)/,
  );
});
