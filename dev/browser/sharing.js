import { getFileName } from "./fileUrls";

/** A download stands in for the share sheet. */
export const sharing = {
  async shareFile(uri) {
    Object.assign(document.createElement("a"), { href: uri, download: getFileName(uri) }).click();
  },
};
