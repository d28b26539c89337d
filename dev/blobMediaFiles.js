/** The `mediaFiles` service over `fetch` and a store of blobs, for the browser and for Node. */
export function createBlobMediaFiles(store) {
  return {
    async copyFile(sourceUri, path) {
      const blob = await store.readSource(sourceUri);
      await store.setBlob(path, blob);
      return blob.size;
    },

    writeFile: async (path, bytes) => store.setBlob(path, new Blob([bytes])),

    async readFile(path) {
      const blob = await store.getBlob(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    async findFileUri(path) {
      const blob = await store.getBlob(path);
      return blob ? store.getUri(path, blob) : null;
    },

    async uploadFile(path, { url, headers, parameters, mimeType, signal }) {
      const body = new FormData();
      Object.entries(parameters).forEach(([name, value]) => body.append(name, value));
      body.append("file", new Blob([await store.getBlob(path)], { type: mimeType }));
      const response = await fetch(url, { method: "POST", headers, body, signal });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },

    async downloadFile(path, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok)
        throw new Error(`The download must have status 2xx, got ${response.status}`);
      await store.setBlob(path, await response.blob());
    },

    deleteFile: async (path) => store.deleteBlob(path),

    async deleteDirectory(directoryPath) {
      for (const path of await store.listPaths()) {
        if (path.startsWith(`${directoryPath}/`)) await store.deleteBlob(path);
      }
    },
  };
}
