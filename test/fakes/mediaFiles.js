import { Blob } from "node:buffer";

import { createBlobMediaFiles } from "../../dev/blobMediaFiles";

/** `files` maps each path to its blob. A source that is not in `sources` holds its own URI as text. */
export function createFakeMediaFiles() {
  const files = new Map();
  const sources = new Map();
  const mediaFiles = createBlobMediaFiles({
    readSource: (uri) => sources.get(uri) ?? new Blob([uri]),
    getBlob: (path) => files.get(path),
    setBlob: (path, blob) => files.set(path, blob),
    deleteBlob: (path) => files.delete(path),
    listPaths: () => [...files.keys()],
    getUri: (path) => `file:///documents/${path}`,
  });
  return { ...mediaFiles, files, sources };
}
