import { useEffect, useState } from "react";

import { showToast } from "../../context/toast";
import { saveNoteDraft } from "../../storage/notes";
import { useAppStateChange } from "../common/useAppStateChange";
import { useDatabaseMutation } from "../common/useDatabaseMutation";
import { createBlockCommands } from "./createBlockCommands";
import { createNoteDraft } from "./createNoteDraft";

async function saveClosedEditor(editor) {
  if (await editor.flushEdits()) return;
  showToast({
    message: "Your last changes to the note weren't saved.",
    action: { label: "Try again", onPress: () => saveClosedEditor(editor) },
  });
}

/** Returns a stable editor for `note`: its draft and its block commands. */
export function useNoteEditor(note) {
  const runSave = useDatabaseMutation(saveNoteDraft);
  const [editor] = useState(() => {
    const draft = createNoteDraft(note, runSave);
    return { ...draft, ...createBlockCommands(draft) };
  });

  useEffect(() => editor.receiveNote(note), [editor, note]);
  useEffect(() => () => saveClosedEditor(editor), [editor]);
  useAppStateChange({ onBackground: editor.flushEdits });
  return editor;
}
