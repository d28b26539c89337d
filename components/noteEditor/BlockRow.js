import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { useFontScale } from "../../context/fontScale";
import { createThemedStyles } from "../../context/theme";
import { spacing } from "../../design";
import { isBlankBlock } from "../../domain/notes/blocks";
import { toPlainText } from "../../domain/notes/richText";
import { Checkbox, IconButton } from "../ui";
import { BlockImage } from "./BlockImage";
import { BlockInput } from "./BlockInput";
import { BlockText } from "./BlockText";

export const BlockRow = memo(function BlockRow({ id, editor, actions, inputRef }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const block = useStore(editor.store, (state) => state.blocks.find((item) => item.id === id));
  const isActive = useStore(editor.store, (state) => state.activeBlockId === id);
  // The previous input stays until the next one has the focus, so the keyboard does not close.
  const isFocused = useStore(editor.store, (state) => state.focusedBlockId === id);
  if (!block) return null;

  const isChecklist = block.type === "checklist";
  // Keeps a control centered on the first line of text at any font scale.
  const firstLineStyle = { marginTop: spacing.md * (fontScale - 1) };

  return (
    // A flattened view would reparent the input, and blur it, when the block's type changes.
    <View collapsable={false} style={[styles.row, styles[block.type]]}>
      {isChecklist && (
        <Checkbox
          isChecked={block.checked}
          label={toPlainText(block.text) || "Empty item"}
          onChange={(checked) => editor.setChecked(id, checked)}
          size={22}
          style={[styles.checkbox, firstLineStyle]}
        />
      )}
      <View style={styles.content}>
        {block.type === "image" && (
          <BlockImage block={block} isActive={isActive} onPress={() => editor.activateBlock(id)} />
        )}
        {isActive || isFocused ? (
          <BlockInput
            block={block}
            editor={editor}
            ref={isActive ? inputRef : null}
            style={styles.text}
          />
        ) : (
          <BlockText
            block={block}
            editor={editor}
            onOpenLink={actions.openLink}
            style={styles.text}
          />
        )}
      </View>
      {isChecklist && isActive && !block.checked && (
        <View role="toolbar" style={firstLineStyle}>
          <IconButton
            color="growth"
            icon={ITEM_ICONS.task}
            isDisabled={isBlankBlock(block)}
            label="Turn into a leaf"
            onPress={() => actions.convertToTask(block)}
            variant="plain"
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: "flex-start", flexDirection: "row" },
  content: { flex: 1 },
  text: { paddingVertical: 10 },
  checklist: { marginLeft: -11 },
  checkbox: { marginRight: 1 },
  heading: { marginTop: spacing.sm },
  image: { marginTop: spacing.sm },
  quote: {
    borderColor: colors.growth,
    borderLeftWidth: 3,
    marginVertical: spacing.sm,
    paddingLeft: 14,
  },
}));
