import { expect, test } from "@playwright/test";

import { parseAdts } from "../domain/captures/adts";
import { buildM4a } from "../domain/captures/m4a";
import { buildSilentAdts } from "../test/adts";

async function countDecodedSamples(bytes) {
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: 44_100 });
  return (await decoder.decodeAudioData(Uint8Array.from(bytes).buffer)).length;
}

test("a decoder reads every whole frame of a recording that was cut off", async ({ page }) => {
  const bytes = buildM4a(parseAdts(buildSilentAdts(101).slice(0, -3)));

  expect(await page.evaluate(countDecodedSamples, [...bytes])).toBe(102_400);
});
