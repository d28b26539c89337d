import Moon from "lucide-react-native/icons/moon";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { useHasPainted } from "../../hooks/common/useHasPainted";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { useReachedStage } from "../../hooks/projects/useReachedStage";
import { useRecentlyDoneIds } from "../../hooks/projects/useRecentlyDoneIds";
import { SourceCapture } from "../captures";
import { ConflictNotice } from "../conflicts";
import { InteractiveTree, StageCelebration } from "../tree";
import { Banner, BelowFold, FullTitle, SegmentedControl } from "../ui";
import { BranchCard, FIRST_FRAME_TASK_COUNT } from "./BranchCard";
import { BranchList } from "./BranchList";
import { BranchListFooter } from "./BranchListFooter";
import { CanvasSection, SECTION_OPTIONS } from "./CanvasSection";
import { GrowthSummary } from "./GrowthSummary";
import { HarvestSummary } from "./HarvestSummary";

const MAX_TREE_WIDTH = 340;
const MAX_TABLET_TREE_WIDTH = 460;

export function ProjectCanvas({ project, section, actions, onSelectSection, onPressTreePart }) {
  const { contentWidth, isTablet } = usePageLayout();
  const recentlyDoneIds = useRecentlyDoneIds(project);
  const reachedStage = useReachedStage(project.stage);
  const isFirstFrame = !useHasPainted() && !isTablet;
  const isReadOnly = Boolean(project.harvestedAt);
  const showsBranches = section === "branches";
  const namedBranches = useMemo(
    () => project.branches.filter((branch) => branch.id),
    [project.branches],
  );
  const unassignedGroup = project.branches.find((branch) => !branch.id);
  const cardProps = { actions, isFirstFrame, isReadOnly, recentlyDoneIds };
  const treeWidth = Math.min(contentWidth, isTablet ? MAX_TABLET_TREE_WIDTH : MAX_TREE_WIDTH);

  const header = (
    <View>
      <View style={styles.overview}>
        <InteractiveTree
          onPressPart={onPressTreePart}
          project={project}
          animatedTaskId={recentlyDoneIds.at(-1)}
          width={treeWidth}
        />
        <FullTitle title={project.title} />
        {isReadOnly ? <HarvestSummary project={project} /> : <GrowthSummary project={project} />}
        {project.archivedAt && (
          <Banner
            action={{ label: "Wake it up", onPress: actions.project.unarchiveProject }}
            icon={Moon}
            message="This project is resting."
          />
        )}
        <ConflictNotice
          childIds={[...namedBranches, ...project.resources].map((child) => child.id)}
          recordId={project.id}
        />
        <SourceCapture targetId={project.id} />
        <SegmentedControl onChange={onSelectSection} options={SECTION_OPTIONS} value={section} />
        <CanvasSection
          actions={actions}
          isReadOnly={isReadOnly}
          project={project}
          section={section}
        />
      </View>
      {showsBranches && unassignedGroup && <BranchCard {...cardProps} branch={unassignedGroup} />}
    </View>
  );
  const footer =
    showsBranches && !isReadOnly ? (
      <BelowFold isInView={project.openTaskCount < FIRST_FRAME_TASK_COUNT}>
        <BranchListFooter onAddBranch={actions.branch.addBranch} project={project} />
      </BelowFold>
    ) : null;

  return (
    <>
      {/* The key returns the list to its top on a harvest, where the tree has turned gold. */}
      <BranchList
        {...cardProps}
        branches={showsBranches ? namedBranches : []}
        footer={footer}
        header={header}
        key={String(isReadOnly)}
      />
      {reachedStage && <StageCelebration key={reachedStage} stage={reachedStage} />}
    </>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md, paddingBottom: spacing.md } });
