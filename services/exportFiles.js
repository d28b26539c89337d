import { Directory, File, Paths } from "expo-file-system";

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

async function deleteAllFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const exportFiles = {
  deleteAllFiles,

  /**
   * Replaces the previous export with a new file, and resolves to its URI.
   * `writeContent` receives `appendChunk(chunk)`, which takes a string or a `Uint8Array`.
   */
  async writeFile(fileName, writeContent) {
    await deleteAllFiles();
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    await writeContent((chunk) => file.write(chunk, { append: true }));
    return file.uri;
  },
};
