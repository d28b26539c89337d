const OPENABLE_PROTOCOLS = ["http:", "https:", "mailto:", "tel:"];
const SCHEME_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const BARE_HOST_PATTERN = /^([^\s./:@?#]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i;

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function isOpenableUrl(text) {
  return OPENABLE_PROTOCOLS.includes(parseUrl(text)?.protocol);
}

/** Returns `text` as an openable URL, with `https://` added to a bare host, or null. */
export function normalizeUrl(text) {
  const trimmedText = text.trim();
  const url = BARE_HOST_PATTERN.test(trimmedText) ? `https://${trimmedText}` : trimmedText;
  return SCHEME_PATTERN.test(url) && isOpenableUrl(url) ? url : null;
}

/** Returns `url` without its scheme, `www.` and trailing slash. */
export function formatDisplayUrl(url) {
  return url.replace(/^(https?:\/\/(www\.)?|mailto:|tel:)/i, "").replace(/\/$/, "");
}
