import * as fc from "fast-check";

import { SCENE } from "../../domain/tree/scene";
import { movePoint } from "../../domain/tree/shapes";
import { buildTreeGeometry } from "../../domain/tree/treeGeometry";
import { findTreePartAt } from "../../domain/tree/treeHitTest";
import { buildCrownPaths } from "../../domain/tree/treePaths";

const projectArbitrary = fc.record({
  id: fc.uuid(),
  growthScore: fc.nat(2000),
  stage: fc.constantFrom("seed", "harvested"),
  branches: fc.array(fc.record({ doneTaskCount: fc.nat(20), openTaskCount: fc.nat(20) }), {
    maxLength: 30,
  }),
});

function buildGeometry(fields) {
  return buildTreeGeometry({
    id: "a",
    growthScore: 0,
    stage: "seed",
    answeredQuestions: [],
    branches: [],
    ...fields,
  });
}

function listLeafShapes(geometry) {
  return geometry.limbs.flatMap((limb) => limb.leafShapes);
}

test("one id always gives the same shape", () => {
  expect(buildGeometry({ id: "a" })).toEqual(buildGeometry({ id: "a" }));
});

test("two ids give different shapes", () => {
  expect(buildGeometry({ id: "a" }).trunk).not.toEqual(buildGeometry({ id: "b" }).trunk);
});

test.each([
  [99, false],
  [100, true],
])("at a score of %i, hasCanopy is %s", (growthScore, expected) => {
  expect(buildGeometry({ growthScore }).hasCanopy).toBe(expected);
});

test("30 branches are capped at seven limbs", () => {
  const branches = Array.from({ length: 30 }, () => ({ doneTaskCount: 0, openTaskCount: 1 }));

  expect(buildGeometry({ branches }).limbs).toHaveLength(7);
});

test("the one open task among 300 is drawn", () => {
  const geometry = buildGeometry({ branches: [{ doneTaskCount: 299, openTaskCount: 1 }] });

  expect(listLeafShapes(geometry).filter(({ task }) => !task.done)).toHaveLength(1);
});

test("a point on a leaf finds its task", () => {
  const tasks = [
    { id: "first", done: false },
    { id: "second", done: false },
  ];
  const geometry = buildGeometry({ branches: [{ doneTaskCount: 0, openTaskCount: 2, tasks }] });
  const { base, angle } = listLeafShapes(geometry)[1];

  expect(findTreePartAt(geometry, movePoint(base, angle, 8))).toEqual({ task: tasks[1] });
});

test("every leaf stays inside the scene", () => {
  const property = fc.property(projectArbitrary, (project) => {
    const tips = listLeafShapes(buildGeometry(project)).map(({ base, angle, length }) =>
      movePoint(base, angle, length),
    );

    expect(tips.filter(({ x, y }) => !(x > 0 && x < SCENE.width && y > 0))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test("every path holds only finite numbers", () => {
  const property = fc.property(projectArbitrary, (project) => {
    expect(JSON.stringify(buildCrownPaths(buildGeometry(project)))).not.toMatch(
      /NaN|Infinity|null/,
    );
  });
  fc.assert(property, { seed: 1 });
});
