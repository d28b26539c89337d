// The boxes of an MPEG-4 file (ISO/IEC 14496-12 and -14) with one AAC track in one chunk. Time is
// counted in samples.
import { sumBy } from "es-toolkit/math/sumBy";

import { SAMPLES_PER_FRAME } from "./adts";

const BOX_HEADER_BYTES = 8;
const VERSION_AND_FLAGS = 0;
const ENABLED_FLAG = 1;
const SAME_FILE_FLAG = 1;
const TRACK_ID = 1;
const FIXED_POINT_ONE = 0x1_0000;
const FULL_VOLUME = [1, 0];
const UNDETERMINED_LANGUAGE = [0x55, 0xc4];
const BITS_PER_SAMPLE = 16;
const DESCRIPTOR_TAGS = { stream: 3, decoder: 4, audioConfig: 5, syncLayer: 6 };
const AAC_STREAM_TYPE = [0x40, 0x15];
const MP4_SYNC_LAYER = 2;
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x4000_0000];

function joinBytes(parts) {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeUint32s(numbers) {
  const view = new DataView(new ArrayBuffer(numbers.length * 4));
  numbers.forEach((number, index) => view.setUint32(index * 4, number));
  return new Uint8Array(view.buffer);
}

function encodeText(text) {
  return new TextEncoder().encode(text);
}

function createZeros(byteCount) {
  return new Uint8Array(byteCount);
}

function buildBox(type, parts) {
  const byteCount = BOX_HEADER_BYTES + sumBy(parts, (part) => part.length);
  return joinBytes([encodeUint32s([byteCount]), encodeText(type), ...parts]);
}

function buildTableBox(type, entries) {
  return buildBox(type, [encodeUint32s([VERSION_AND_FLAGS, entries.length]), ...entries]);
}

function buildDescriptor(tag, parts) {
  const content = joinBytes(parts);
  return joinBytes([[tag, content.length], content]);
}

function buildSampleEntry({ format: { objectType, sampleRateIndex, channelCount }, sampleRate }) {
  const audioConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  const streamDescriptor = buildDescriptor(DESCRIPTOR_TAGS.stream, [
    createZeros(3),
    buildDescriptor(DESCRIPTOR_TAGS.decoder, [
      AAC_STREAM_TYPE,
      createZeros(11),
      buildDescriptor(DESCRIPTOR_TAGS.audioConfig, [[audioConfig >> 8, audioConfig & 0xff]]),
    ]),
    buildDescriptor(DESCRIPTOR_TAGS.syncLayer, [[MP4_SYNC_LAYER]]),
  ]);
  const dataReferenceIndex = 1;
  return buildBox("mp4a", [
    encodeUint32s([0, dataReferenceIndex, 0, 0]),
    [0, channelCount, 0, BITS_PER_SAMPLE],
    encodeUint32s([0, sampleRate * FIXED_POINT_ONE]),
    buildBox("esds", [encodeUint32s([VERSION_AND_FLAGS]), streamDescriptor]),
  ]);
}

function buildSampleTable(track, firstFrameOffset) {
  const frameSizes = track.frames.map((frame) => frame.length);
  const frameCount = frameSizes.length;
  const [chunkIndex, sampleEntryIndex] = [1, 1];
  return buildBox("stbl", [
    buildTableBox("stsd", [buildSampleEntry(track)]),
    buildTableBox("stts", [encodeUint32s([frameCount, SAMPLES_PER_FRAME])]),
    buildTableBox("stsc", [encodeUint32s([chunkIndex, frameCount, sampleEntryIndex])]),
    buildBox("stsz", [encodeUint32s([VERSION_AND_FLAGS, 0, frameCount, ...frameSizes])]),
    buildTableBox("stco", [encodeUint32s([firstFrameOffset])]),
  ]);
}

function buildMovieBox(track, firstFrameOffset) {
  const duration = track.frames.length * SAMPLES_PER_FRAME;
  const timing = encodeUint32s([VERSION_AND_FLAGS, 0, 0, track.sampleRate, duration]);
  const movieHeader = buildBox("mvhd", [
    timing,
    encodeUint32s([FIXED_POINT_ONE]),
    FULL_VOLUME,
    createZeros(10),
    encodeUint32s(IDENTITY_MATRIX),
    createZeros(24),
    encodeUint32s([TRACK_ID + 1]),
  ]);
  const trackHeader = buildBox("tkhd", [
    encodeUint32s([ENABLED_FLAG, 0, 0, TRACK_ID, 0, duration]),
    createZeros(12),
    FULL_VOLUME,
    createZeros(2),
    encodeUint32s(IDENTITY_MATRIX),
    createZeros(8),
  ]);
  const dataLocation = buildBox("url ", [encodeUint32s([SAME_FILE_FLAG])]);
  const media = buildBox("mdia", [
    buildBox("mdhd", [timing, UNDETERMINED_LANGUAGE, createZeros(2)]),
    buildBox("hdlr", [createZeros(8), encodeText("soun"), createZeros(13)]),
    buildBox("minf", [
      buildBox("smhd", [createZeros(8)]),
      buildBox("dinf", [buildTableBox("dref", [dataLocation])]),
      buildSampleTable(track, firstFrameOffset),
    ]),
  ]);
  return buildBox("moov", [movieHeader, buildBox("trak", [trackHeader, media])]);
}

/**
 * Returns the bytes of an M4A file that holds the frames of `track` unchanged.
 *
 * @param {import("./adts").AacTrack} track
 */
export function buildM4a(track) {
  const fileType = buildBox("ftyp", [encodeText("M4A "), createZeros(4), encodeText("M4A isom")]);
  const firstFrameOffset = fileType.length + BOX_HEADER_BYTES;
  return joinBytes([
    fileType,
    buildBox("mdat", track.frames),
    buildMovieBox(track, firstFrameOffset),
  ]);
}
