const fileNames = new Map();

/** Returns an object URL and remembers its file name, which the URL itself cannot hold. */
export function createFileUrl(blob, fileName) {
  const url = URL.createObjectURL(blob);
  fileNames.set(url, fileName);
  return url;
}

export function getFileName(url) {
  return fileNames.get(url) ?? "";
}
