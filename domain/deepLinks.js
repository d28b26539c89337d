const SCHEME_PATTERN = /^heartwood:\/*/i;
// The share extension opens this path; `useIncomingShares` reads what was shared.
const SHARE_PATH = "/expo-sharing";

/** Returns the route of a `heartwood://` URL, or null for a URL of any other scheme. */
export function toRoutePath(url) {
  if (!SCHEME_PATTERN.test(url)) return null;
  const path = url.replace(SCHEME_PATTERN, "/");
  return path.startsWith(SHARE_PATH) ? "/inbox" : path;
}
