import { Directory, File, Paths, UploadType } from "expo-file-system";

// The document directory moves when iOS updates the app, so every `path` is relative to it.
function getFile(path) {
  return new File(Paths.document, path);
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export const mediaFiles = {
  /** Copies the file at `sourceUri` to `path`, and resolves to its size in bytes. */
  async copyFile(sourceUri, path) {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).copy(file);
    return file.size;
  },

  async writeFile(path, bytes) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  /** Resolves to the file's bytes, or to null if no file is at `path`. */
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  /** Resolves to null if no file is at `path`. */
  async findFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  /** Resolves to `{status, headers, body}` for any response, including 4xx and 5xx. */
  uploadFile(path, { url, ...options }) {
    return getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      ...options,
    });
  },

  /** Rejects unless the response is 2xx. */
  async downloadFile(path, { url, headers, signal }) {
    // Android leaves a partial file after a failure, which must never be taken for the whole.
    const partialFile = getFile(`${path}.partial`);
    createParentDirectory(partialFile);
    await File.downloadFileAsync(url, partialFile, { headers, signal, idempotent: true });
    await partialFile.move(getFile(path), { overwrite: true });
  },

  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
