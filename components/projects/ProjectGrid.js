import { chunk } from "es-toolkit/array/chunk";
import Moon from "lucide-react-native/icons/moon";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { DisclosureRow, ScreenList } from "../ui";
import { ProjectCard } from "./ProjectCard";

const ARCHIVED_HEADER_ROW = { key: "archivedHeader" };

function buildRows(page, columnCount) {
  const toRows = (projects) =>
    chunk(projects, columnCount).map((rowProjects) => ({
      key: rowProjects[0].id,
      projects: rowProjects,
    }));
  const archivedRows =
    page.archivedCount > 0 ? [ARCHIVED_HEADER_ROW, ...toRows(page.archivedProjects)] : [];
  return [...toRows(page.activeProjects), ...archivedRows];
}

export function ProjectGrid({
  page,
  header,
  emptyState,
  includesArchived,
  onToggleArchived,
  onOpenProject,
  onEndReached,
}) {
  const { contentWidth, isTablet, hasLargeText } = usePageLayout();
  const columnCount = (isTablet ? 3 : 2) - (hasLargeText ? 1 : 0);
  const cardWidth = (contentWidth - spacing.md * (columnCount - 1)) / columnCount;

  function renderRow({ item: row }) {
    if (row === ARCHIVED_HEADER_ROW) {
      return (
        <DisclosureRow
          icon={Moon}
          isExpanded={includesArchived}
          label={`Resting · ${page.archivedCount}`}
          onToggle={onToggleArchived}
        />
      );
    }
    return (
      <View style={styles.row}>
        {row.projects.map((project) => (
          <ProjectCard
            key={project.id}
            onPress={onOpenProject}
            project={project}
            width={cardWidth}
          />
        ))}
      </View>
    );
  }

  return (
    <ScreenList
      bottomPadding={layout.floatingButtonClearance}
      data={buildRows(page, columnCount)}
      getItemType={(row) => (row.projects ? "projects" : "header")}
      keyExtractor={(row) => row.key}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      onEndReached={onEndReached}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md, paddingBottom: spacing.md },
});
