import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking } from "react-native";

export const incomingShares = {
  /**
   * Returns what another app shared, each `{type, value}`. `value` is the text or a file's URI.
   * The library's resolving functions are avoided, because they request shared URLs.
   */
  listShares: () =>
    getSharedPayloads().map(({ shareType, value }) => ({
      type: shareType === "url" ? "text" : shareType,
      value,
    })),

  /** Also deletes the shared files, so they must be copied first. */
  clearShares: () => clearSharedPayloads(),

  /** Calls `listener` when a share may have arrived: each one opens the app with a URL. */
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", listener);
    return () => subscription.remove();
  },
};
