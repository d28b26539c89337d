import { createBlobMediaFiles } from "../blobMediaFiles";
import { createFileUrl } from "./fileUrls";

const fileUrls = new Map();

function openCache() {
  return window.caches.open("mediaFiles");
}

/** Keeps files in Cache Storage, which survives a reload. */
export const mediaFiles = createBlobMediaFiles({
  readSource: async (uri) => (await fetch(uri)).blob(),
  getBlob: async (path) => (await (await openCache()).match(`/${path}`))?.blob(),
  setBlob: async (path, blob) => (await openCache()).put(`/${path}`, new Response(blob)),
  deleteBlob: async (path) => (await openCache()).delete(`/${path}`),
  async listPaths() {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  getUri(path, blob) {
    if (!fileUrls.has(path)) fileUrls.set(path, createFileUrl(blob, path.split("/").at(-1)));
    return fileUrls.get(path);
  },
});
