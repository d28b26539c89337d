// Decides which branches and tasks are drawn. The lists under the tree show all of them.
import { maxBy } from "es-toolkit/array/maxBy";
import { clamp } from "es-toolkit/math/clamp";
import { sumBy } from "es-toolkit/math/sumBy";

const MAX_LIMB_COUNT = 7;
const PREFERRED_TASKS_PER_LIMB = 7;
// Branches get further limbs only up to this total, so a tree with many tasks is not overcrowded.
const PREFERRED_LIMB_COUNT = 5;

function countTasks(branch) {
  return branch.doneTaskCount + branch.openTaskCount;
}

/** Returns how many of `capacity` drawn tasks are done; at least one of each existing kind shows. */
function countDrawnDoneTasks(branch, capacity) {
  if (countTasks(branch) <= capacity) return branch.doneTaskCount;
  const proportionalCount = Math.round((capacity * branch.doneTaskCount) / countTasks(branch));
  return clamp(
    proportionalCount,
    Math.min(branch.doneTaskCount, 1),
    capacity - Math.min(branch.openTaskCount, 1),
  );
}

/** `branch.tasks` is optional: a project card has only the counts. */
function selectDrawnTasks(branch, capacity) {
  const drawnCount = Math.min(countTasks(branch), capacity);
  const doneCount = countDrawnDoneTasks(branch, capacity);
  if (!branch.tasks)
    return Array.from({ length: drawnCount }, (_, index) => ({ done: index < doneCount }));

  const drawnTasks = new Set([
    ...branch.tasks.filter((task) => task.done).slice(branch.doneTaskCount - doneCount),
    ...branch.tasks.filter((task) => !task.done).slice(0, drawnCount - doneCount),
  ]);
  return branch.tasks.filter((task) => drawnTasks.has(task));
}

function assignLimbCounts(branches, minLimbCount) {
  const shares = branches.slice(0, MAX_LIMB_COUNT).map((branch) => ({ branch, limbCount: 1 }));
  const getLoad = (share) => countTasks(share.branch) / share.limbCount;

  for (let total = shares.length; total > 0 && total < PREFERRED_LIMB_COUNT; total += 1) {
    const maxLoadShare = maxBy(shares, getLoad);
    // Two limbs look lopsided, so a third is added as if it were required.
    const isRequired = total < minLimbCount || (total === 2 && shares.length === 1);
    if (getLoad(maxLoadShare) <= (isRequired ? 1 : PREFERRED_TASKS_PER_LIMB)) break;
    maxLoadShare.limbCount += 1;
  }
  return shares;
}

/**
 * Returns `{branch, tasks}` for each limb, lowest first. A large branch takes several limbs, and
 * limbs without a branch make up `minLimbCount`, so a tree grown by focus alone has a full crown.
 */
export function allocateLimbs(branches, { minLimbCount, maxTasksPerLimb }) {
  const shares = assignLimbCounts(branches, minLimbCount);
  const branchLimbs = shares.flatMap(({ branch, limbCount }) => {
    const tasks = selectDrawnTasks(branch, limbCount * maxTasksPerLimb);
    const getBoundary = (index) => Math.ceil((index * tasks.length) / limbCount);
    return Array.from({ length: limbCount }, (_, index) => ({
      branch,
      tasks: tasks.slice(getBoundary(index), getBoundary(index + 1)),
    }));
  });
  const emptyLimbCount = Math.max(minLimbCount - sumBy(shares, (share) => share.limbCount), 0);
  return [
    ...branchLimbs,
    ...Array.from({ length: emptyLimbCount }, () => ({ branch: null, tasks: [] })),
  ];
}
