// The words that screens use for a project's state.
import { getStageProgress } from "./growth";
import { W5H1_QUESTIONS } from "./recordSchemas";
import { formatCount } from "./text";

export const STAGE_LABELS = {
  seed: "Seed",
  sapling: "Sapling",
  tree: "Tree",
  harvested: "Harvested",
};

export const HABIT_DONE_LABEL = "Watered today";

export const QUESTION_TEXTS = {
  who: { label: "Who", prompt: "Who is it for, and who can help?" },
  what: { label: "What", prompt: "What will exist when it's done?" },
  when: { label: "When", prompt: "When does it need to happen?" },
  where: { label: "Where", prompt: "Where will the work take place?" },
  why: { label: "Why", prompt: "Why does it matter to you?" },
  how: { label: "How", prompt: "How will you go about it?" },
};

export function formatTaskCount(taskCount) {
  return formatCount(taskCount, "leaf", "leaves");
}

function formatBranchCount(branchCount) {
  return formatCount(branchCount, "branch", "branches");
}

/** Returns, for example, "2 branches and 5 leaves", or "" for a project without children. */
export function formatChildCounts({ branches, doneTaskCount, openTaskCount, resources }) {
  const branchCount = branches.filter((branch) => branch.id).length;
  const taskCount = doneTaskCount + openTaskCount;
  const counts = [
    branchCount > 0 && formatBranchCount(branchCount),
    taskCount > 0 && formatTaskCount(taskCount),
    resources.length > 0 && formatCount(resources.length, "resource"),
  ].filter(Boolean);
  if (counts.length < 2) return counts.join("");
  return `${counts.slice(0, -1).join(", ")} and ${counts.at(-1)}`;
}

export function describeOpenTasks({ stage, doneTaskCount, openTaskCount }) {
  if (stage === "harvested") return `${formatTaskCount(doneTaskCount)} grown`;
  if (openTaskCount > 0) return formatCount(openTaskCount, "open leaf", "open leaves");
  return doneTaskCount > 0 ? "Ready to harvest" : "No leaves yet";
}

export function describeNextStage(growthScore) {
  const { nextStage, remainingPoints } = getStageProgress(growthScore);
  return nextStage ? `${remainingPoints} to ${STAGE_LABELS[nextStage]}` : "Fully grown";
}

export function describeHarvestRequirement({ openTaskCount }) {
  if (openTaskCount === 0) return "Add a leaf and finish it to harvest.";
  return `Finish ${formatCount(openTaskCount, "more leaf", "more leaves")} to harvest.`;
}

/** The spoken summary of the drawn tree. */
export function describeTree({
  stage,
  growthScore,
  answeredQuestions,
  branches,
  doneTaskCount,
  openTaskCount,
}) {
  return [
    `${STAGE_LABELS[stage]} with ${formatCount(growthScore, "point")}`,
    `${answeredQuestions.length} of ${W5H1_QUESTIONS.length} roots`,
    formatBranchCount(branches.filter((branch) => branch.id).length),
    `${doneTaskCount} of ${formatTaskCount(doneTaskCount + openTaskCount)} done`,
  ].join(", ");
}
