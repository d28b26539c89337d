import Plus from "lucide-react-native/icons/plus";

import { SAPLING_SCORE, TREE_SCORE } from "../../domain/growth";
import { ProjectTree } from "../tree";
import { EmptyState } from "../ui";

const FIRST_PROJECT_STATE = {
  growthScore: 0,
  title: "Plant your first seed",
  message: "Every project starts as an idea. Finish its tasks and watch it grow into a tree.",
};
const FILTER_STATES = {
  all: {
    growthScore: 0,
    title: "Everything is harvested",
    message: "The ground is ready for your next idea.",
  },
  seed: { growthScore: 0, title: "No seeds right now", message: "New projects start here." },
  sapling: {
    growthScore: SAPLING_SCORE,
    title: "No saplings yet",
    message: `Saplings appear at ${SAPLING_SCORE} points.`,
  },
  tree: {
    growthScore: TREE_SCORE,
    title: "No trees yet",
    message: `Trees appear at ${TREE_SCORE} points.`,
  },
  harvested: {
    growthScore: TREE_SCORE,
    title: "Your harvest basket is empty",
    message: "Finish every leaf of a project, then harvest it.",
  },
};

export function ProjectListEmptyState({ stageFilter, hasProjects, onCreate }) {
  const { growthScore, title, message } = hasProjects
    ? FILTER_STATES[stageFilter]
    : FIRST_PROJECT_STATE;
  const project = {
    id: "empty-state",
    growthScore,
    stage: hasProjects ? stageFilter : "seed",
    answeredQuestions: [],
    branches: [],
  };
  return (
    <EmptyState
      action={growthScore === 0 ? { label: "Plant a seed", icon: Plus, onPress: onCreate } : null}
      illustration={<ProjectTree height={260} project={project} width={288} />}
      message={message}
      title={title}
    />
  );
}
