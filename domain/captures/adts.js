// ADTS (ISO/IEC 14496-3) gives each AAC frame its own header, so a stream that was cut off is valid.
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;

export const SAMPLES_PER_FRAME = 1024;

/**
 * @typedef {object} AacTrack
 * @property {{objectType: number, sampleRateIndex: number, channelCount: number}} format
 * @property {number} sampleRate
 * @property {number} durationSec
 * @property {Uint8Array[]} frames The encoded frames, without their headers.
 */

/** Returns null unless a whole frame starts at `offset`. */
function readFrame(bytes, offset) {
  const hasSyncWord = bytes[offset] === 0xff && bytes[offset + 1] >> 4 === 0xf;
  if (!hasSyncWord) return null;
  const hasChecksum = (bytes[offset + 1] & 1) === 0;
  const frameLength =
    ((bytes[offset + 3] & 0b11) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5);
  const startOffset = offset + HEADER_BYTES + (hasChecksum ? CHECKSUM_BYTES : 0);
  const endOffset = offset + frameLength;
  if (endOffset < startOffset || endOffset > bytes.length) return null;
  return { payload: bytes.subarray(startOffset, endOffset), endOffset };
}

function readFormat(bytes) {
  return {
    objectType: (bytes[2] >> 6) + 1,
    sampleRateIndex: (bytes[2] >> 2) & 0b1111,
    channelCount: ((bytes[2] & 1) << 2) | (bytes[3] >> 6),
  };
}

/** @returns {AacTrack | null} The whole frames at the start of `bytes`, or null without one. */
export function parseAdts(bytes) {
  const frames = [];
  for (let frame = readFrame(bytes, 0); frame; frame = readFrame(bytes, frame.endOffset)) {
    if (frame.payload.length > 0) frames.push(frame.payload);
  }
  if (frames.length === 0) return null;

  const format = readFormat(bytes);
  const sampleRate = SAMPLE_RATES[format.sampleRateIndex];
  const durationSec = (frames.length * SAMPLES_PER_FRAME) / sampleRate;
  return { format, sampleRate, durationSec, frames };
}
