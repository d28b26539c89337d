import { randomUUID } from "node:crypto";

import { MAX_MEDIA_BYTES } from "../../domain/media";
import { setTransfer } from "../../storage/mediaFiles";
import { countUnsyncedItems, listRejectedItems } from "../../storage/unsyncedItems";
import { createMediaStore } from "../../sync/mediaStore";
import { createTestDatabase } from "../../test/database";
import { createSessionDevice, stopAllDevices, waitUntil } from "../../test/sessionDevices";

const buildNote = (mediaPath) => ({ title: "Soil", blocks: [{ type: "image", mediaPath }] });
const REFERENCE_BUILDERS = {
  captures: (mediaPath) => ({ kind: "image", mediaPath }),
  notes: buildNote,
  conflictCopies: (mediaPath) => ({
    collection: "notes",
    recordId: randomUUID(),
    record: buildNote(mediaPath),
  }),
};
let sender;
let receiver;
let uploadFile;

beforeEach(async () => {
  jest.spyOn(console, "info").mockImplementation();
  sender = await createSessionDevice();
  receiver = await createSessionDevice(sender.user.email);
  uploadFile = jest.spyOn(sender.services.mediaFiles, "uploadFile");
});

afterEach(stopAllDevices);

/** The fake file holds its `uri` as text. */
async function addPhoto(uri, collection = "captures") {
  const mediaPath = await sender.getAccount().mediaStore.saveFile({ uri, extension: "jpg" });
  await sender.getDatabase().saveRecord(collection, REFERENCE_BUILDERS[collection](mediaPath));
  return mediaPath;
}

async function syncBothDevices() {
  await sender.getAccount().syncAll();
  await receiver.getAccount().syncAll();
}

function readReceivedFiles() {
  return Promise.all([...receiver.services.mediaFiles.files.values()].map((blob) => blob.text()));
}

test.each(Object.keys(REFERENCE_BUILDERS))(
  "a photo in %s reaches another device",
  async (collection) => {
    await addPhoto("pixels", collection);

    await syncBothDevices();

    expect(await readReceivedFiles()).toEqual(["pixels"]);
  },
);

test("a failed upload, and the download that waits for it, are retried", async () => {
  await addPhoto("pixels");
  uploadFile.mockRejectedValueOnce(new Error("The connection was reset"));

  await syncBothDevices();
  await waitUntil(() => receiver.services.mediaFiles.files.size > 0);

  expect(await readReceivedFiles()).toEqual(["pixels"]);
});

test("a failing upload holds back no other", async () => {
  await addPhoto("first");
  await addPhoto("second");
  uploadFile.mockResolvedValueOnce({ status: 502, headers: {}, body: "<html>" });

  await syncBothDevices();

  expect(await readReceivedFiles()).toContain("second");
});

test("Retry-After pauses every upload", async () => {
  await addPhoto("first");
  await addPhoto("second");
  uploadFile.mockResolvedValueOnce({ status: 429, headers: { "retry-after": "30" }, body: "{}" });

  await sender.getAccount().syncAll();
  await sender.getAccount().syncAll();

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

describe("an upload over the quota", () => {
  beforeEach(async () => {
    await addPhoto("pixels");
    uploadFile.mockResolvedValueOnce({
      status: 413,
      headers: {},
      body: '{"code":"quota_exceeded"}',
    });
    await sender.getAccount().syncAll();
  });

  test("is listed with the reason", async () => {
    expect(await sender.getDatabase().read(listRejectedItems)).toMatchObject([
      { title: "Photo", reason: "Your storage for photos and recordings is full." },
    ]);
  });

  test("is sent again by a manual sync", async () => {
    await sender.getAccount().retryAll();

    expect(await sender.getDatabase().read(countUnsyncedItems)).toMatchObject({ totalCount: 0 });
  });
});

test("a file that the server reports as missing is uploaded again", async () => {
  const mediaPath = await addPhoto("pixels");
  await sender.getDatabase().runWrite(setTransfer, mediaPath, null);

  await syncBothDevices();

  expect(await readReceivedFiles()).toEqual(["pixels"]);
});

test("a file over 25 MB is refused and not kept", async () => {
  const { files, sources } = sender.services.mediaFiles;
  sources.set("large", { size: MAX_MEDIA_BYTES + 1 });

  await expect(addPhoto("large")).rejects.toThrow("must be at most");

  expect(files.size).toBe(0);
});

test("only a file that is unreferenced for 30 days leaves the device", async () => {
  const { mediaFiles } = sender.services;
  const database = await createTestDatabase({ now: "2027-01-01T00:00:00.000Z" });
  const mediaStore = createMediaStore({ database, mediaFiles, userId: "user" });
  const mediaPath = await mediaStore.saveFile({ uri: "referenced", extension: "jpg" });
  await database.saveRecord("notes", buildNote(mediaPath));
  await mediaStore.saveFile({ uri: "unreferenced", extension: "jpg" });
  await mediaStore.deleteExpiredFiles();

  database.setNow("2027-01-31T00:00:00.000Z");
  await mediaStore.deleteExpiredFiles();

  expect([...mediaFiles.files.keys()]).toEqual([`users/user/${mediaPath}`]);
});
