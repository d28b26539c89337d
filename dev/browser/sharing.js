import { getFileName } from "./fileUrls";

/** A download or the clipboard stands in for the share sheet. */
export const sharing = {
  async shareFile(uri) {
    Object.assign(document.createElement("a"), { href: uri, download: getFileName(uri) }).click();
  },
  shareText: (message) => navigator.clipboard.writeText(message),
};
