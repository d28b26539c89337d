const OPENABLE_PROTOCOLS = ["http:", "https:", "mailto:", "tel:"];
const SCHEME_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const BARE_HOST_PATTERN = /^([^\s./:@?#]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i;
const TOP_LEVEL_DOMAIN_PATTERN = /^[^/:?#]*\.([a-z]+)/i;
const COMMON_TOP_LEVEL_DOMAIN_PATTERN = /^([a-z]{2}|com|org|net|edu|gov|info|app|dev|blog|xyz)$/i;
const FILE_EXTENSION_PATTERN = /^(js|ts|md|py|rb|rs|sh|cs|go|kt|db|gz)$/i;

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

/** Tells whether `text` has the form of a bare host, but is more likely a name, as "Node.js" is. */
export function isUnlikelyHost(text) {
  if (!BARE_HOST_PATTERN.test(text) || /^www\./i.test(text)) return false;
  const [, domain] = TOP_LEVEL_DOMAIN_PATTERN.exec(text);
  return !COMMON_TOP_LEVEL_DOMAIN_PATTERN.test(domain) || FILE_EXTENSION_PATTERN.test(domain);
}

/** Returns `url` without its scheme, `www.` and trailing slash. */
export function formatDisplayUrl(url) {
  return url.replace(/^(https?:\/\/(www\.)?|mailto:|tel:)/i, "").replace(/\/$/, "");
}
