import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { advanceTime, createTestApp, pressControl } from "../../test/renderApp";

let app;
let appStateListeners;

async function changeAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

/** Moves the clock without running every poll on the way. */
async function recordFor(durationSec) {
  await pressControl("Record a voice note");
  jest.setSystemTime(Date.now() + durationSec * 1000);
}

function listCaptures() {
  return app.database.listRecords("captures");
}

beforeEach(async () => {
  appStateListeners = new Set();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  app = await createTestApp();
});

describe("a recording", () => {
  beforeEach(() => app.renderAt("/inbox"));

  test("is saved with its duration and levels", async () => {
    await recordFor(5);

    await pressControl("Stop and save");

    expect(await listCaptures()).toMatchObject([
      { kind: "audio", durationSec: 5, audioLevels: Array(48).fill(0.6) },
    ]);
  });

  test("of 30 seconds is saved with a notice when the app goes to background", async () => {
    await recordFor(30);

    app.services.audio.recorder.pauseRecording();
    await changeAppState("background");

    expect(await listCaptures()).toMatchObject([{ durationSec: 30 }]);
    expect(
      screen.getByText("Recording was interrupted. What you said is saved."),
    ).toBeOnTheScreen();
  });

  test("is saved when a call pauses it", async () => {
    await recordFor(12);

    app.services.audio.recorder.pauseRecording();
    await advanceTime(300);

    expect(await listCaptures()).toMatchObject([{ durationSec: 12 }]);
  });

  test("stops and is saved at 10 minutes", async () => {
    await recordFor(600);

    await advanceTime(300);

    expect(await listCaptures()).toMatchObject([{ durationSec: 600 }]);
    expect(screen.getByText("Saved. A recording stops at 10 minutes.")).toBeOnTheScreen();
  });

  test("is refused when it is empty", async () => {
    await recordFor(0);

    await pressControl("Stop and save");

    expect(screen.getByText("Nothing was recorded.")).toBeOnTheScreen();
    expect(await listCaptures()).toEqual([]);
  });

  test("can be saved again after a failed save", async () => {
    jest.spyOn(app.account.mediaStore, "saveFile").mockRejectedValueOnce(new Error("disk full"));
    await recordFor(5);
    await pressControl("Stop and save");

    await pressControl("Try again");

    expect(await listCaptures()).toMatchObject([{ durationSec: 5 }]);
  });

  test("is saved when its sheet is closed", async () => {
    await recordFor(5);

    await pressControl("Close");

    expect(await listCaptures()).toHaveLength(1);
  });

  test("releases the microphone and saves nothing when it is discarded", async () => {
    await recordFor(5);
    await pressControl("Discard");

    await pressControl("Discard it");

    expect(app.services.audio.recorder.stopRecording).toHaveBeenCalledTimes(1);
    expect(await listCaptures()).toEqual([]);
  });
});

describe("a denied microphone", () => {
  beforeEach(async () => {
    app.services.audio.requestPermission.mockResolvedValue(false);
    await app.renderAt("/inbox");
    await pressControl("Record a voice note");
  });

  test("offers the settings", async () => {
    await pressControl("Open settings");

    expect(app.services.audio.openSettings).toHaveBeenCalledTimes(1);
  });

  test("is rechecked on foreground, and then waits for a tap", async () => {
    await changeAppState("active");

    expect(screen.getByRole("button", { name: "Start recording" })).toBeOnTheScreen();
    expect(app.services.audio.recorder.startRecording).not.toHaveBeenCalled();
  });
});

describe("a photo", () => {
  beforeEach(() => app.renderAt("/inbox"));

  test("from the camera is reduced and saved", async () => {
    await pressControl("Capture a photo");

    await pressControl("Take photo");

    expect(app.services.images.reduceImage).toHaveBeenCalledWith("file:///cache/photo.jpg");
    expect(await listCaptures()).toMatchObject([{ kind: "image" }]);
  });

  test("can come from the gallery when the camera is denied", async () => {
    app.services.camera.requestPermission.mockResolvedValue(false);
    await pressControl("Capture a photo");
    await screen.findByText("The camera is off for Heartwood");

    await pressControl("Choose from gallery");

    expect(await listCaptures()).toMatchObject([{ kind: "image" }]);
  });
});

test.each([
  ["image", "This photo hasn't reached this phone yet."],
  ["audio", "This recording hasn't reached this phone yet."],
])("an %s capture shows a placeholder until its file arrives", async (kind, expectedMessage) => {
  const mediaPath = "media/3f0c8a52-6f0a-4d0c-9d7e-2b1c4a7e9f33.jpg";
  const { id } = await app.database.saveRecord("captures", { kind, mediaPath });

  await app.renderAt(`/captures/${id}`);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("the player starts from the position that was sought", async () => {
  const mediaPath = await app.account.mediaStore.saveFile({ uri: "file:///a", extension: "m4a" });
  const fields = { kind: "audio", mediaPath, durationSec: 42 };
  const { id } = await app.database.saveRecord("captures", fields);
  await app.renderAt(`/captures/${id}`);
  await screen.findByRole("button", { name: "Play", disabled: false });

  fireEvent(screen.getByRole("slider"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await pressControl("Play");

  expect(app.services.audio.player.playFrom).toHaveBeenCalledWith(10);
});
