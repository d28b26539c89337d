import { createFileUrl } from "./fileUrls";

let exportUrl = null;

export const exportFiles = {
  deleteAllFiles: async () => URL.revokeObjectURL(exportUrl),

  async writeFile(fileName, writeContent) {
    const chunks = [];
    await writeContent((chunk) => chunks.push(new Blob([chunk])));
    exportUrl = createFileUrl(new Blob(chunks), fileName);
    return exportUrl;
  },
};
