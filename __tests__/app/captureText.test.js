import { act, fireEvent, screen } from "expo-router/testing-library";

import { getCaptureDraft, saveCaptureDraft } from "../../storage/captures";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe("the quick bar", () => {
  beforeEach(() => app.renderAt("/inbox"));

  test("adds a text to the list", async () => {
    await fillField("Thought", "Buy twine");

    await pressControl("Save to Inbox");

    expect(await screen.findByRole("button", { name: "Buy twine, 9:00" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Thought")).toHaveDisplayValue("");
  });

  test("saves once on a double tap", async () => {
    await fillField("Thought", "Buy twine");
    const saveButton = screen.getByRole("button", { name: "Save to Inbox" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await app.database.listRecords("captures")).toHaveLength(1);
  });

  test("refuses blank text", async () => {
    await fillField("Thought", "   ");

    await pressControl("Save to Inbox");

    expect(screen.getByText("Type something first.")).toBeOnTheScreen();
  });

  test("refuses a non-link as a link", async () => {
    await pressControl("Capture a link");
    await fillField("Link", "twine");

    await pressControl("Save to Inbox");

    expect(screen.getByText("That doesn't look like a link.")).toBeOnTheScreen();
  });

  test("keeps the text when the save fails", async () => {
    jest.spyOn(app.account.database, "write").mockRejectedValue(new Error("disk full"));
    await fillField("Thought", "Buy twine");

    await pressControl("Save to Inbox");

    expect(screen.getByText("Couldn't save. Your words are still here.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Thought")).toHaveDisplayValue("Buy twine");
  });

  test("stores a half-typed capture at once", async () => {
    await fillField("Thought", "Buy tw");

    expect(await app.database.runRead(getCaptureDraft)).toEqual({ text: "Buy tw", isLink: false });
  });
});

test("a launch restores the half-typed capture", async () => {
  await app.database.runWrite(saveCaptureDraft, { text: "Buy tw", isLink: false });

  await app.renderAt("/capture");

  expect(await screen.findByDisplayValue("Buy tw")).toBeOnTheScreen();
});

test("the capture deep link returns to the tabs after saving", async () => {
  await app.renderAt("/capture");
  await fillField("Thought", "Buy twine");

  await pressControl("Save");

  expect(await screen.findByHintText("1 to sort")).toBeOnTheScreen();
});

describe("a share from another app", () => {
  async function receiveShares(shares) {
    await app.renderAt("/inbox");
    act(() => app.services.incomingShares.receiveShares(shares));
    await advanceTime(0);
  }

  test("that launched the app becomes one capture", async () => {
    app.services.incomingShares.receiveShares([{ type: "text", value: "https://example.org" }]);

    await app.renderAt("/inbox");

    expect(await app.database.listRecords("captures")).toMatchObject([
      { kind: "link", url: "https://example.org" },
    ]);
    expect(app.services.incomingShares.listShares()).toEqual([]);
  });

  test("stores the reduced copy of an image", async () => {
    await receiveShares([{ type: "image", value: "content://media/1" }]);

    const [file] = app.services.mediaFiles.files.values();
    expect(await file.text()).toBe("file:///cache/reduced.jpg");
  });

  test("keeps the other images when one is unreadable", async () => {
    app.services.images.reduceImage.mockRejectedValueOnce(new Error("Cannot decode"));

    await receiveShares([
      { type: "image", value: "content://media/1" },
      { type: "image", value: "content://media/2" },
    ]);

    expect(await screen.findByText("Saved 1 of 2 to Inbox")).toBeOnTheScreen();
  });
});

describe("the capture screen", () => {
  beforeEach(async () => {
    const { id } = await app.database.saveRecord("captures", {
      kind: "link",
      url: "https://example.org",
    });
    await app.renderAt(`/captures/${id}`);
  });

  test("adds a caption", async () => {
    await pressControl("Add a caption");
    await fillField("Caption", "Seeds");

    await pressControl("Save");

    expect(await app.database.listRecords("captures")).toMatchObject([
      { text: "Seeds", url: "https://example.org" },
    ]);
  });

  test("shares a link as text", async () => {
    await pressControl("Share");

    expect(app.services.sharing.shareText).toHaveBeenCalledWith("https://example.org");
  });

  test("deletes the capture", async () => {
    await pressControl("Capture menu");

    await pressControl("Delete");

    expect(await app.database.listRecords("captures")).toEqual([]);
  });
});
