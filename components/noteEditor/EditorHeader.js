import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { layout, radius, spacing } from "../../design";
import { useUnsavedNoteGuard } from "../../hooks/notes/useUnsavedNoteGuard";
import { Banner, IconButton, NavigationHeader, Text } from "../ui";

function describeSaveState({ isNew, isSaving, saveError, titleError }) {
  if (saveError) return "Not saved";
  if (isSaving) return "Saving…";
  if (titleError) return "Title not saved";
  return isNew ? "New note" : "Saved";
}

export function EditorHeader({ editor, isNew, onOpenMenu }) {
  const isSaving = useStore(editor.store, (state) => state.isSaving);
  const saveError = useStore(editor.store, (state) => state.saveError);
  const titleError = useStore(editor.store, (state) => state.titleError);
  const isEditing = useStore(editor.store, (state) => state.activeBlockId !== null);
  useUnsavedNoteGuard(editor, Boolean(saveError));

  const buttons = (
    <View style={styles.buttons}>
      {isEditing && (
        <IconButton
          icon={Check}
          label="Done"
          onPress={editor.stopEditing}
          style={styles.doneButton}
          variant="primary"
        />
      )}
      <IconButton icon={Ellipsis} isDisabled={isNew} label="Note menu" onPress={onOpenMenu} />
    </View>
  );

  return (
    <View style={saveError && styles.headerWithError}>
      <NavigationHeader action={buttons}>
        <Text
          align="center"
          color="textMuted"
          maxFontSizeMultiplier={layout.maxHeaderFontScale}
          style={isEditing && styles.offsetStatus}
          variant="label"
        >
          {describeSaveState({ isNew, isSaving, saveError, titleError })}
        </Text>
      </NavigationHeader>
      {saveError && (
        <Banner
          action={{ label: "Try again", onPress: editor.flushEdits }}
          icon={CircleAlert}
          message={saveError}
          tone="danger"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headerWithError: { paddingBottom: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.sm },
  doneButton: { borderRadius: radius.pill },
  // Balances the width of the Done button, so that the status stays centered.
  offsetStatus: { marginLeft: layout.touchTarget + spacing.sm },
});
