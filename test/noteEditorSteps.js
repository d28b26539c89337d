import { fireEvent, screen } from "expo-router/testing-library";

import { AUTOSAVE_DEBOUNCE_MS } from "../constants/timing";
import { createTestNote } from "./noteFactories";
import { advanceTime, createTestApp } from "./renderApp";

/** Renders the editor of a note titled "Beds". `saveBlocks` returns its blocks after the autosave. */
export async function openTestNote(text) {
  const app = await createTestApp();
  const note = await createTestNote(app.database, "Beds", text);
  await app.renderAt(`/notes/${note.id}`);
  await screen.findByDisplayValue("Beds");

  async function saveBlocks() {
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);
    return (await app.database.findRecord("notes", note.id)).blocks;
  }
  return { ...app, note, saveBlocks };
}

/** Taps the rendered block with this `label`, and returns its input. */
export function activateBlock(label) {
  fireEvent.press(screen.getByRole("group", { name: label }), { nativeEvent: {} });
  return screen.getByLabelText(/^(Paragraph|Checklist item)$/);
}

export function reportCaret(input, offset) {
  fireEvent(input, "selectionChange", {
    nativeEvent: { selection: { start: offset, end: offset } },
  });
}

export function pressBackspace(input) {
  fireEvent(input, "keyPress", { nativeEvent: { key: "Backspace" }, preventDefault() {} });
}
