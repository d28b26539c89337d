import { useStore } from "zustand";

import { useColors } from "../../context/theme";
import { TextInput } from "../ui";
import { getBlockAppearance } from "./blockAppearance";

export function BlockInput({ block, editor, style, ref }) {
  const colors = useColors();
  const appearance = getBlockAppearance(block);
  const requestedSelection = useStore(editor.store, (state) =>
    state.activeBlockId === block.id ? state.requestedSelection : undefined,
  );

  function handleKeyPress(event) {
    if (event.nativeEvent.key === "Backspace" && editor.handleBackspace()) event.preventDefault();
  }

  return (
    <TextInput
      autoFocus
      label={appearance.label}
      multiline
      onBlur={() => editor.handleBlur(block.id)}
      onChangeText={(text) => editor.changeText(block.id, text)}
      onFocus={() => editor.handleFocus(block.id)}
      onKeyPress={handleKeyPress}
      onSelectionChange={(event) => editor.changeSelection(block.id, event.nativeEvent.selection)}
      placeholder={
        block.type === "paragraph" ? "Write, or type [[ to link a note" : appearance.label
      }
      ref={ref}
      scrollEnabled={false}
      selection={requestedSelection}
      style={[appearance.style, { color: colors[appearance.color] }, style]}
      value={block.text}
      variant={appearance.variant}
    />
  );
}
