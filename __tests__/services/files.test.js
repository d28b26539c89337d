import { File, Paths, UploadType } from "expo-file-system";

import { exportFiles } from "../../services/exportFiles";
import { mediaFiles } from "../../services/mediaFiles";

const URL = "https://api.example.com/media";

afterEach(async () => {
  jest.restoreAllMocks();
  await mediaFiles.deleteDirectory("user");
});

test("a copied file is found under the document directory", async () => {
  const source = new File(Paths.cache, "photo.jpg");
  source.write("pixels");

  await mediaFiles.copyFile(source.uri, "user/media/a.jpg");

  expect(await new File(await mediaFiles.findFileUri("user/media/a.jpg")).text()).toBe("pixels");
});

test("a finished download is moved to its path", async () => {
  jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementation(async (_url, file) => file.write("pixels"));

  await mediaFiles.downloadFile("user/media/a.jpg", { url: URL });

  expect(await new File(Paths.document, "user/media/a.jpg").text()).toBe("pixels");
});

test("an interrupted download is not taken for the file", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
    file.write("pix");
    throw new Error("The connection was reset");
  });

  await expect(mediaFiles.downloadFile("user/media/a.jpg", { url: URL })).rejects.toThrow("reset");

  expect(await mediaFiles.findFileUri("user/media/a.jpg")).toBeNull();
});

test("an upload is multipart, which is not the default", async () => {
  const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 200 });

  await mediaFiles.uploadFile("user/media/a.jpg", { url: URL });

  expect(upload).toHaveBeenCalledWith(URL, { uploadType: UploadType.MULTIPART, fieldName: "file" });
});

test("an export file takes text and bytes", async () => {
  const uri = await exportFiles.writeFile("export.txt", (appendChunk) => {
    appendChunk("a");
    appendChunk(Uint8Array.of(98));
  });

  expect(await new File(uri).text()).toBe("ab");
});

test("written bytes are read back", async () => {
  await mediaFiles.writeFile("user/media/a.png", Uint8Array.of(1, 2));

  expect([...(await mediaFiles.readFile("user/media/a.png"))]).toEqual([1, 2]);
});
