import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { importFiles } from "../../services/importFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a picked file is read from its copy in the cache", async () => {
  const copy = new File(Paths.cache, "copy.md");
  copy.write("ab");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "Soil.md", uri: copy.uri }],
  });

  const file = await importFiles.pickFile();

  expect(file).toMatchObject({ name: "Soil.md", byteCount: 2 });
  expect([...(await file.readBytes())]).toEqual([97, 98]);
});

test("a cancelled picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await importFiles.pickFile()).toBeNull();
});
