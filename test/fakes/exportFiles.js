import { Buffer } from "node:buffer";

/** `files` maps each URI to a buffer. */
export function createFakeExportFiles() {
  const files = new Map();
  return {
    files,
    deleteAllFiles: async () => files.clear(),
    async writeFile(fileName, writeContent) {
      const chunks = [];
      await writeContent((chunk) => chunks.push(Buffer.from(chunk)));
      const uri = `file:///cache/exports/${fileName}`;
      files.set(uri, Buffer.concat(chunks));
      return uri;
    },
  };
}
