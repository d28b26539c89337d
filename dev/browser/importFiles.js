import { pickBrowserFile } from "./filePicker";

export const importFiles = {
  async pickFile() {
    const file = await pickBrowserFile();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: async () => {},
    };
  },
};
