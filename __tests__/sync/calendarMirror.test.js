import { addLocalDays, toLocalDate } from "../../domain/dates";
import { deleteOccurrence, editOccurrence } from "../../storage/calendarBlocks";
import { createEmail } from "../../test/email";
import { createSessionDevice, stopAllDevices } from "../../test/sessionDevices";
import { createSyncDevice } from "../../test/syncDevices";

const DATE = addLocalDays(toLocalDate(Date.now(), "UTC"), 1);
const EVENT = { title: "Write", start: `${DATE}T09:00:00.000Z`, end: `${DATE}T10:00:00.000Z` };
let email;
let device;

function setMirrorEnabled(isEnabled) {
  return device.getAccount().calendarMirror.setEnabled(isEnabled);
}

function createBlock(fields) {
  return device.getDatabase().saveRecord("calendarBlocks", { ...EVENT, ...fields });
}

function changeOccurrence(write, block, values) {
  return device.getDatabase().runWrite(write, {
    id: block.id,
    date: DATE,
    scope: "single",
    values,
    loadedValues: block,
    timeZone: "UTC",
  });
}

async function readMirroredEvents() {
  await device.getAccount()?.calendarMirror.waitUntilIdle();
  return device.services.deviceCalendar.mirroredEvents;
}

beforeEach(async () => {
  jest.spyOn(console, "info").mockImplementation();
  email = createEmail();
  device = await createSessionDevice(email);
  await device.services.deviceCalendar.requestPermission();
});

afterEach(stopAllDevices);

test("nothing is mirrored by default", async () => {
  await createBlock();

  expect(await readMirroredEvents()).toBeNull();
});

describe("with the mirror on", () => {
  let block;

  beforeEach(async () => {
    await setMirrorEnabled(true);
    block = await createBlock();
    await readMirroredEvents();
  });

  test("a new block is copied once, however often the mirror updates", async () => {
    await device.getAccount().calendarMirror.requestUpdate();

    expect(await readMirroredEvents()).toEqual([EVENT]);
  });

  test("two equal blocks are two events", async () => {
    await createBlock();

    expect(await readMirroredEvents()).toEqual([EVENT, EVENT]);
  });

  test("an edit replaces the event", async () => {
    await changeOccurrence(editOccurrence, block, { title: "Revise" });

    expect(await readMirroredEvents()).toEqual([{ ...EVENT, title: "Revise" }]);
  });

  test("one changed occurrence changes one event of a series", async () => {
    const series = await changeOccurrence(editOccurrence, block, { repeatWeekly: true });

    await changeOccurrence(editOccurrence, series, { title: "Revise" });

    const titles = (await readMirroredEvents()).map((event) => event.title).sort();
    expect(titles).toEqual(["Revise", ...Array(25).fill("Write")]);
  });

  test("a delete removes the event", async () => {
    await changeOccurrence(deleteOccurrence, block);

    expect(await readMirroredEvents()).toEqual([]);
  });

  test("a pulled block is copied", async () => {
    const otherDevice = await createSyncDevice(email);
    await otherDevice.saveRecord("calendarBlocks", { ...EVENT, title: "Pulled" });
    await otherDevice.syncChanges();

    await device.getAccount().syncAll();

    expect(await readMirroredEvents()).toMatchObject([{ title: "Write" }, { title: "Pulled" }]);
  });

  test("a refused write is made up by the next update", async () => {
    jest
      .spyOn(device.services.deviceCalendar, "openMirror")
      .mockRejectedValueOnce(new Error("Busy"));
    await changeOccurrence(editOccurrence, block, { title: "Revise" });
    await readMirroredEvents();

    await device.getAccount().calendarMirror.requestUpdate();

    expect(await readMirroredEvents()).toMatchObject([{ title: "Revise" }]);
  });

  test("turning it off without the permission removes the events once it returns", async () => {
    const { deviceCalendar } = device.services;
    deviceCalendar.permission = { isGranted: false };
    await setMirrorEnabled(false);

    deviceCalendar.permission = { isGranted: true };
    await device.getAccount().calendarMirror.requestUpdate();

    expect(await readMirroredEvents()).toBeNull();
  });

  async function signInAsAnotherUser() {
    await device.getAccount().apiClient.deleteSession();
    await device.getAccount().syncEngine.requestSync();
    device.services.googleSignIn.requestIdToken.mockResolvedValue(`dev:${createEmail()}`);
    await device.sessionManager.signIn();
  }

  test.each([
    ["turning it off", () => setMirrorEnabled(false)],
    ["a sign-out", () => device.sessionManager.signOut()],
    ["deleting the account", () => device.sessionManager.deleteAccount()],
    ["another user's sign-in", signInAsAnotherUser],
  ])("%s removes the calendar", async (_name, runAction) => {
    await runAction();

    expect(await readMirroredEvents()).toBeNull();
  });
});

test("a hidden calendar pauses the mirror without a failure", async () => {
  jest.spyOn(device.services.deviceCalendar, "openMirror").mockResolvedValue(null);

  expect(await setMirrorEnabled(true)).toBe(true);
});
