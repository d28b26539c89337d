import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { shadows, spacing } from "../../design";
import { useNoteSuggestionsQuery } from "../../hooks/notes/noteQueries";
import { NoteSuggestionRow } from "../notes";
import { AddRow, Card, IconButton, Text } from "../ui";

// Leaves room for the keyboard and for the line that is being typed.
const MAX_HEIGHT_RATIO = 0.21;

export function LinkPicker({ editor, searchText, onCreateNote }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const suggestionsQuery = useNoteSuggestionsQuery(searchText, [editor.noteId]);
  const { notes = [], newTitle } = suggestionsQuery.data ?? {};
  const suggestedNote = suggestionsQuery.isPlaceholderData ? null : notes[0];

  useEffect(() => {
    editor.setSuggestedNote(suggestedNote);
    return () => editor.setSuggestedNote(null);
  }, [editor, suggestedNote]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text aria-live="polite" color="textMuted" style={styles.title} variant="label">
          {notes.length > 0 || newTitle
            ? "Link to a note"
            : "Type a title to find or create a note"}
        </Text>
        <IconButton
          icon={X}
          label="Close link picker"
          onPress={editor.closeLinkPicker}
          variant="plain"
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
      >
        {notes.map((note) => (
          <NoteSuggestionRow key={note.id} note={note} onSelect={editor.linkToNote} />
        ))}
        {newTitle && (
          <AddRow label={`Create “${newTitle}”`} onPress={() => onCreateNote(newTitle)} />
        )}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.floatingBorder, boxShadow: shadows.floating, paddingVertical: 0 },
  header: { alignItems: "center", flexDirection: "row", marginRight: -spacing.md },
  title: { flex: 1 },
}));
