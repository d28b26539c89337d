import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { LENGTH_COUNTER_RATIO, MAX_LENGTH } from "../../constants/limits";
import { DEFAULT_NOTE_TITLE } from "../../domain/notes/titles";
import { countCodePoints } from "../../domain/text";
import { Text, TextInput } from "../ui";

const MIN_COUNTED_LENGTH = MAX_LENGTH.noteTitle * LENGTH_COUNTER_RATIO;

export function NoteTitleInput({ editor, isNew }) {
  const title = useStore(editor.store, (state) => state.title);
  const titleError = useStore(editor.store, (state) => state.titleError);
  const length = countCodePoints(title.trim());

  // The input is multiline so that a long title wraps, which makes Enter arrive as a line break.
  function changeTitle(text) {
    const isEnter = text.replace("\n", "") === title;
    if (!isEnter) editor.applyEdit({ title: text.replace(/\n$/, "").replace(/\s*\n/g, " ") });
    if (isEnter || text.endsWith("\n")) editor.activateBlock(editor.store.getState().blocks[0].id);
  }

  return (
    <>
      <TextInput
        autoFocus={isNew}
        label="Title"
        maxFontSizeMultiplier={1.4}
        multiline
        onBlur={editor.finishTitleEdit}
        onChangeText={changeTitle}
        placeholder={DEFAULT_NOTE_TITLE}
        scrollEnabled={false}
        style={styles.input}
        value={title}
        variant="title"
      />
      {titleError && (
        <Text color="danger" role="alert" variant="label">
          {titleError}
        </Text>
      )}
      {length >= MIN_COUNTED_LENGTH && (
        <Text align="right" color="textMuted" variant="caption">
          {length}/{MAX_LENGTH.noteTitle}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { paddingVertical: 5 } });
