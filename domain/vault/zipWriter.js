import { sumBy } from "es-toolkit/math/sumBy";
import { Zip, ZipPassThrough } from "fflate";

// `unzip` garbles the UTF-8 name of an entry from MS-DOS, which is fflate's default system.
const UNIX_SYSTEM_ID = 3;
const UNIX_FILE_ATTRIBUTES = 0o644 << 16;

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const part of chunks) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/**
 * Uses fflate's synchronous streams, since Hermes has no workers. Entries are not compressed:
 * deflating allocates about 270 KB for each, and takes longer than the rest of an export.
 */
export function createZipWriter(appendChunk) {
  const chunks = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    chunks.push(bytes);
  });
  const flushChunks = () => appendChunk(concatenateChunks(chunks.splice(0)));

  return {
    flushChunks,
    addEntry(path, bytes) {
      const stream = new ZipPassThrough(path);
      stream.os = UNIX_SYSTEM_ID;
      stream.attrs = UNIX_FILE_ATTRIBUTES;
      zip.add(stream);
      stream.push(bytes, true);
    },
    endArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
