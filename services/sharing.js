import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

// iOS identifies a file by its uniform type identifier, or by its extension if none is given.
const TYPE_IDENTIFIERS = {
  "application/json": "public.json",
  "application/zip": "public.zip-archive",
};

export const sharing = {
  /** Opens the share sheet for a `file://` URI. It also resolves if the user cancels. */
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }),
  shareText: (message) => Share.share({ message }),
};
