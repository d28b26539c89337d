import { parseAdts } from "../../domain/captures/adts";
import { buildSilentAdts, SILENT_FRAME } from "../../test/adts";

test("reads the format from the first header", () => {
  expect(parseAdts(buildSilentAdts(1))).toMatchObject({
    format: { objectType: 2, sampleRateIndex: 4, channelCount: 1 },
    sampleRate: 44_100,
  });
});

test("computes the duration from the frame count", () => {
  expect(parseAdts(buildSilentAdts(441)).durationSec).toBe(10.24);
});

test.each([1, 4, 9, 10])("drops a last frame that lacks %i bytes", (missingByteCount) => {
  const bytes = buildSilentAdts(3).slice(0, -missingByteCount);

  expect(parseAdts(bytes).frames).toHaveLength(2);
});

test("stops at the zeros of a preallocated file", () => {
  const bytes = Uint8Array.from([...buildSilentAdts(2), ...Array(64).fill(0)]);

  expect(parseAdts(bytes).frames).toHaveLength(2);
});

test("leaves a header's checksum out of its frame", () => {
  const header = [0xff, 0xf0, 0x50, 0x40, 0x01, 0xbf, 0xfc, 0xab, 0xcd];

  const [frame] = parseAdts(Uint8Array.from([...header, ...SILENT_FRAME])).frames;

  expect([...frame]).toEqual(SILENT_FRAME);
});

test("returns null for an empty file", () => {
  expect(parseAdts(new Uint8Array(0))).toBeNull();
});
