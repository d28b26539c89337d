export const MAX_MEDIA_BYTES = 25 * 1024 * 1024;

/** The server accepts the same types. */
export const MEDIA_MIME_TYPES = {
  gif: "image/gif",
  heic: "image/heic",
  jpeg: "image/jpeg",
  jpg: "image/jpeg",
  png: "image/png",
  webp: "image/webp",
  m4a: "audio/mp4",
  mp3: "audio/mpeg",
  wav: "audio/wav",
  webm: "audio/webm",
};

/** Splits `media/<id>.<extension>`. */
function parseMediaPath(mediaPath) {
  const [, id, extension] = mediaPath.split(/[/.]/);
  return { id, extension };
}

export function getMediaId(mediaPath) {
  return parseMediaPath(mediaPath).id;
}

export function getMediaMimeType(mediaPath) {
  return MEDIA_MIME_TYPES[parseMediaPath(mediaPath).extension];
}

/** Returns the file's URL relative to the API's address, as `POST /media` does. */
export function getMediaRemoteUrl(mediaPath) {
  return `/media/${getMediaId(mediaPath)}`;
}
