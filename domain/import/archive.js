import { sumBy } from "es-toolkit/math/sumBy";
import { strFromU8, unzipSync, ZipPassThrough } from "fflate";

import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_IMPORT_TEXT_BYTES,
  MAX_UNPACKED_BYTES,
} from "../../constants/import";
import { RuleError } from "../errors";
import { formatCount } from "../text";
import { assertByteCount, decodeText } from "./fileContent";
import { normalizePath } from "./paths";

/**
 * @typedef {{name: string, path: string, byteCount: number}} ArchiveEntry
 * @typedef {{entries: ArchiveEntry[], readEntries: (entries: ArchiveEntry[]) => Uint8Array[]}} Archive
 */

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const SETTINGS_PATTERN = /(^|\/)\.([^/]*\/|[^/.]*$)/;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const CHECKSUM_OFFSET = 16;

function createDamageError(message) {
  return new RuleError(
    message,
    "This zip is damaged, incomplete or locked with a password. Make a new one and try again.",
  );
}

/** macOS writes UTF-8 names without the zip's UTF-8 flag, and fflate reads those as Latin-1. */
function decodeEntryName(bytes) {
  return decodeText(bytes) ?? strFromU8(bytes, true);
}

function unzipEntries(bytes, filter) {
  try {
    return unzipSync(bytes, { filter, filenameDecoder: decodeEntryName });
  } catch (error) {
    throw error instanceof RuleError ? error : createDamageError(error.message);
  }
}

/** Reads only the zip's central directory. */
function listEntries(bytes) {
  const entries = [];
  unzipEntries(bytes, ({ name, originalSize }) => {
    if (entries.length === MAX_ARCHIVE_ENTRY_COUNT) {
      throw new RuleError(
        `An archive must have at most ${MAX_ARCHIVE_ENTRY_COUNT} entries`,
        `This zip holds more than ${formatCount(MAX_ARCHIVE_ENTRY_COUNT, "file")}. Import it in parts.`,
      );
    }
    entries.push({ name, path: normalizePath(name), byteCount: originalSize });
    return false;
  });
  return entries;
}

/** fflate neither verifies nor reports the CRC-32 values of the central directory. */
function readChecksums(bytes, entryCount) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = [];
  let offset = bytes.length - DIRECTORY_HEADER_BYTES;
  for (; offset >= 0 && checksums.length < entryCount; offset -= 1) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE) continue;
    checksums.push(view.getInt32(offset + CHECKSUM_OFFSET, true));
  }
  return new Set(checksums);
}

function calculateChecksum(content) {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  stream.push(content, true);
  return stream.crc;
}

function removeWrappingDirectories(entries) {
  const directories = entries[0]?.path.split("/").slice(0, -1) ?? [];
  let prefix = "";
  for (const directory of directories) {
    if (!entries.every(({ path }) => path.startsWith(`${prefix}${directory}/`))) break;
    prefix += `${directory}/`;
  }
  return entries.map((entry) => ({ ...entry, path: entry.path.slice(prefix.length) }));
}

function countBytes(entries) {
  return sumBy(entries, (entry) => entry.byteCount);
}

export function assertTextSize(entries) {
  assertByteCount("The text in this zip", countBytes(entries), MAX_IMPORT_TEXT_BYTES);
}

export function hasZipSignature(bytes) {
  return String.fromCharCode(...bytes.subarray(0, 4)) === "PK\x03\x04";
}

/** @returns {Archive} The user's files of a zip, after its limits are checked. Nothing is unpacked. */
export function openArchive(bytes) {
  const allEntries = listEntries(bytes);
  assertByteCount("Unpacked, this zip", countBytes(allEntries), MAX_UNPACKED_BYTES);
  const checksums = readChecksums(bytes, allEntries.length);
  const fileEntries = allEntries.filter(
    ({ name, path }) => !/[/\\]$/.test(name) && !SYSTEM_FILE_PATTERN.test(path),
  );

  function readEntries(entries) {
    const names = new Set(entries.map((entry) => entry.name));
    const contents = unzipEntries(bytes, ({ name }) => names.has(name));
    return entries.map(({ name }) => {
      if (checksums.has(calculateChecksum(contents[name]))) return contents[name];
      throw createDamageError(`The entry ${name} must match its CRC-32`);
    });
  }

  // `.obsidian/` marks a vault's root, so settings are dropped after the root is found.
  const entries = removeWrappingDirectories(fileEntries).filter(
    ({ path }) => !SETTINGS_PATTERN.test(path),
  );
  return { entries, readEntries };
}

/** @returns {Archive} */
export function createSingleFileArchive({ name, bytes }) {
  return {
    entries: [{ name, path: name, byteCount: bytes.length }],
    readEntries: (entries) => entries.map(() => bytes),
  };
}
