import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { selectLinkQuery } from "../../hooks/notes/createBlockCommands";
import { EditorToolbar } from "./EditorToolbar";
import { LinkPicker } from "./LinkPicker";

/** Sits above the keyboard while a block is edited: the link picker after `[[`, or the toolbar. */
export function EditorAccessory({ editor, actions }) {
  const { pagePadding, contentWidth } = usePageLayout();
  const isEditing = useStore(editor.store, (state) => state.activeBlockId !== null);
  const linkQuery = useStore(editor.store, selectLinkQuery);
  if (!isEditing) return null;

  return (
    <View
      role="toolbar"
      style={[styles.accessory, { paddingHorizontal: pagePadding - spacing.md }]}
    >
      {linkQuery === null ? (
        <EditorToolbar
          editor={editor}
          onAddImage={actions.addImage}
          width={contentWidth + 2 * spacing.md}
        />
      ) : (
        <LinkPicker editor={editor} onCreateNote={actions.linkToNewNote} searchText={linkQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  accessory: { paddingBottom: spacing.sm, paddingTop: spacing.xs },
});
