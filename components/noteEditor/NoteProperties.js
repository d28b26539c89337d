import Tag from "lucide-react-native/icons/tag";
import { StyleSheet, View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { spacing } from "../../design";
import { useProjectOptions } from "../../hooks/projects/projectQueries";
import { ConflictNotice } from "../conflicts";
import { DuplicateTitleBadge } from "../notes";
import { Chip } from "../ui";

export function NoteProperties({ note, onPickCategory, onPickProject }) {
  const project = useProjectOptions(note.projectId).find(({ value }) => value === note.projectId);
  return (
    <View style={styles.properties}>
      <View style={styles.chips}>
        <Chip
          accessibilityLabel={`Category, ${note.category || "None"}`}
          icon={Tag}
          label={note.category || "Category"}
          onPress={onPickCategory}
        />
        <Chip
          accessibilityLabel={`Project, ${project?.label ?? "None"}`}
          icon={ITEM_ICONS.project}
          iconColor={project ? "growth" : undefined}
          label={project?.label ?? "Project"}
          onPress={onPickProject}
        />
        {note.hasDuplicateTitle && <DuplicateTitleBadge />}
      </View>
      <ConflictNotice recordId={note.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  properties: { gap: spacing.sm, paddingVertical: spacing.xs },
  chips: { alignItems: "center", columnGap: 6, flexDirection: "row", flexWrap: "wrap" },
});
