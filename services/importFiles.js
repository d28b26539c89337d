import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

// Android reads through the Java heap, which is smaller than the largest accepted file.
const READ_CHUNK_BYTES = 4 * 1024 * 1024;

function readBytes(file) {
  const bytes = new Uint8Array(file.size);
  const handle = file.open();
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_CHUNK_BYTES, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export const importFiles = {
  /** Resolves to `{name, byteCount, readBytes, deleteCopy}`, or to null on cancel. */
  async pickFile() {
    // Providers report Markdown under many MIME types, so the picker filters none.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return {
      name: assets[0].name,
      byteCount: copy.size,
      readBytes: async () => readBytes(copy),
      deleteCopy: async () => copy.delete(),
    };
  },
};
