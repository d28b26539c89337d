import { toRoutePath } from "../domain/deepLinks";

/** Maps a URL that the system opened the app with to a route, or to null to stay on the screen. */
export function redirectSystemPath({ path }) {
  // On Android, Google's redirect reaches the router as well as the pending sign-in request.
  if (path.includes(":/oauthredirect")) return null;
  return toRoutePath(path) ?? path;
}
