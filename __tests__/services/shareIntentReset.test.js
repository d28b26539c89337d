/** @jest-environment node */
import { execFileSync } from "node:child_process";

import withShareIntentReset from "../../plugins/withShareIntentReset";

const TEMPLATE_ARCHIVE_PATH = "node_modules/expo/template.tgz";
const ACTIVITY_PATH = "package/android/app/src/main/java/com/helloworld/MainActivity.kt";

test("Expo's MainActivity resets a replayed share intent before expo-sharing reads it", async () => {
  const contents = execFileSync("tar", ["-xzOf", TEMPLATE_ARCHIVE_PATH, ACTIVITY_PATH]).toString();
  const { mods } = withShareIntentReset({});

  const { modResults } = await mods.android.mainActivity({
    modRequest: {},
    modResults: { contents },
  });

  expect(modResults.contents).toMatch(
    /fun onCreate\(savedInstanceState[^]*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*super\.onCreate\(/,
  );
});
