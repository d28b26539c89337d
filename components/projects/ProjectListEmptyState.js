import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { SAPLING_SCORE, TREE_SCORE } from "../../domain/growth";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { ProjectTree } from "../tree";
import { EmptyState } from "../ui";
import { BasketIllustration } from "./BasketIllustration";
import { SeedPacketIllustration } from "./SeedPacketIllustration";
import { SpadeIllustration } from "./SpadeIllustration";

const ILLUSTRATION_HEIGHT = 260;

function renderTree(stage, growthScore) {
  const project = { id: "empty-state", growthScore, stage, answeredQuestions: [], branches: [] };
  return <ProjectTree height={ILLUSTRATION_HEIGHT} project={project} width={288} />;
}

const FIRST_PROJECT_STATE = {
  illustration: renderTree("seed", 0),
  title: "Plant your first seed",
  message: "Every project starts as an idea. Finish its tasks and watch it grow into a tree.",
  canCreate: true,
};
const FILTER_STATES = {
  all: {
    illustration: <SpadeIllustration />,
    title: "Everything is harvested",
    message: "The ground is ready for your next idea.",
    canCreate: true,
  },
  seed: {
    illustration: <SeedPacketIllustration />,
    title: "No seeds right now",
    message: "New projects start here.",
    canCreate: true,
  },
  sapling: {
    illustration: renderTree("sapling", SAPLING_SCORE),
    title: "No saplings yet",
    message: `Saplings appear at ${SAPLING_SCORE} points.`,
  },
  tree: {
    illustration: renderTree("tree", TREE_SCORE),
    title: "No trees yet",
    message: `Trees appear at ${TREE_SCORE} points.`,
  },
  harvested: {
    illustration: <BasketIllustration />,
    title: "Your harvest basket is empty",
    message: "Finish every leaf of a project, then harvest it.",
  },
};

export function ProjectListEmptyState({ stageFilter, hasProjects, onCreate }) {
  const { isShort, hasLargeText } = usePageLayout();
  const isHalfSize = isShort || hasLargeText;
  const { canCreate, illustration, ...messageProps } = hasProjects
    ? FILTER_STATES[stageFilter]
    : FIRST_PROJECT_STATE;
  return (
    <EmptyState
      {...messageProps}
      action={canCreate && { label: "Plant a seed", icon: Plus, onPress: onCreate }}
      illustration={
        <View style={[styles.illustration, isHalfSize && styles.halfSize]}>{illustration}</View>
      }
    />
  );
}

// One height keeps the title in place from filter to filter.
const styles = StyleSheet.create({
  illustration: { height: ILLUSTRATION_HEIGHT, justifyContent: "flex-end" },
  // On a short phone and in large text, this keeps the button above the floating buttons.
  halfSize: {
    marginTop: -ILLUSTRATION_HEIGHT / 2 - spacing.xxl,
    transform: [{ scale: 0.5 }],
    transformOrigin: "bottom",
  },
});
