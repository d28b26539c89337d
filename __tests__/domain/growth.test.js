import { calculateGrowthScore, getStage, getStageProgress } from "../../domain/growth";

test("the score is ten points a done task plus the focus points", () => {
  expect(calculateGrowthScore({ doneTaskCount: 3, focusPoints: 25 })).toBe(55);
});

test.each([
  [0, "seed"],
  [99, "seed"],
  [100, "sapling"],
  [499, "sapling"],
  [500, "tree"],
])("a score of %i is the stage %s", (growthScore, expectedStage) => {
  expect(getStage({ growthScore, harvestedAt: null })).toBe(expectedStage);
});

test("progress is measured within the current stage", () => {
  expect(getStageProgress(340)).toEqual({ ratio: 0.6, nextStage: "tree", remainingPoints: 160 });
});
