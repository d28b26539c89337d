/** One frame of silence: mono AAC-LC at 44.1 kHz. */
export const SILENT_FRAME = [0x01, 0x18, 0x20, 0x07];

const SILENT_FRAME_HEADER = [0xff, 0xf1, 0x50, 0x40, 0x01, 0x7f, 0xfc];

export function buildSilentAdts(frameCount) {
  const frames = Array(frameCount).fill([...SILENT_FRAME_HEADER, ...SILENT_FRAME]);
  return Uint8Array.from(frames.flat());
}
