// Turns a tree's geometry into a few SVG paths, one per color.
import { createRandom } from "../random";
import {
  buildCloudPath,
  buildCurvePath,
  buildLeafPath,
  buildOutlinePath,
  getCurvePoint,
  interpolateNumber,
  movePoint,
} from "./shapes";

const TRUNK_FLARE = 0.62;

function buildWoodPath({ curve, baseWidth, tipWidth }, flare = 0) {
  return buildOutlinePath(
    curve,
    (ratio) =>
      interpolateNumber(baseWidth, tipWidth, ratio) + baseWidth * flare * (1 - ratio) ** 11,
  );
}

export function buildRootPaths({ roots }) {
  return {
    answered: roots
      .filter((root) => root.isAnswered)
      .map((root) => buildWoodPath(root))
      .join(""),
    unanswered: roots
      .filter((root) => !root.isAnswered)
      .map((root) => buildCurvePath(root.curve))
      .join(""),
  };
}

/** Returns the back, middle and front layers. A limb's foliage fills out as its tasks are done. */
function buildCanopyPaths({ seed, sizeRatio, limbs }) {
  const layers = ["", "", ""];
  limbs.forEach(({ curve, leafShapes }, index) => {
    const getRandom = createRandom(`${seed}:canopy:${index}`);
    const openRatio =
      leafShapes.filter(({ task }) => !task.done).length / Math.max(leafShapes.length, 1);
    const radius = interpolateNumber(18, 52, sizeRatio) * interpolateNumber(1, 0.78, openRatio);
    const inner = getCurvePoint(curve, 0.34);
    const outer = getCurvePoint(curve, 0.8);
    layers[0] += buildCloudPath(
      { x: inner.x, y: inner.y - radius * 0.52 },
      radius * 1.04,
      getRandom,
    );
    layers[1] += buildCloudPath({ x: outer.x, y: outer.y - 4 }, radius, getRandom);
    layers[2] += buildCloudPath(
      { x: outer.x - radius * 0.14, y: outer.y - radius * 0.3 },
      radius * 0.68,
      getRandom,
    );
  });
  return layers;
}

/** A young tree has a pair of seed leaves on its stem until it forks, and on each empty limb. */
function buildSeedLeafPaths({ trunk, limbs }) {
  const shoots = limbs
    .filter((limb) => limb.leafShapes.length === 0)
    .map(({ curve }) => ({ curve, length: 10 }));
  if (limbs.length < 2) shoots.push({ curve: trunk.curve, length: 32 });
  const tips = shoots.map(({ curve, length }) => ({ ...getCurvePoint(curve, 0.99), length }));
  return [
    tips.map((tip) => buildLeafPath(tip, tip.angle - 0.95, tip.length * 0.86)).join(""),
    tips.map((tip) => buildLeafPath(tip, tip.angle + 0.8, tip.length)).join(""),
  ];
}

function listFruitCenters({ limbs, sizeRatio }) {
  const distance = interpolateNumber(17, 28, sizeRatio);
  return limbs.map(({ curve, side }) => {
    const point = getCurvePoint(curve, 0.8);
    return movePoint(point, point.angle + ((side || 1) * Math.PI) / 2, distance);
  });
}

function joinLeafPaths(leafShapes) {
  return leafShapes.map(({ base, angle, length }) => buildLeafPath(base, angle, length)).join("");
}

/** The leaf of `excludedTaskId` is left out, for the caller to animate separately. */
export function buildCrownPaths(geometry, excludedTaskId = null) {
  const { trunk, limbs, hasCanopy, isHarvested } = geometry;
  const leafShapes = limbs
    .flatMap((limb) => limb.leafShapes)
    .filter(({ task }) => task.id !== excludedTaskId);
  const seedLeafPaths = hasCanopy ? ["", ""] : buildSeedLeafPaths(geometry);

  return {
    canopyLayers: hasCanopy ? buildCanopyPaths(geometry) : [],
    wood: buildWoodPath(trunk, TRUNK_FLARE) + limbs.map((limb) => buildWoodPath(limb)).join(""),
    open: joinLeafPaths(leafShapes.filter(({ task }) => !task.done)),
    doneByShade: seedLeafPaths.map(
      (path, index) =>
        path +
        joinLeafPaths(
          leafShapes.filter(({ task, shadeIndex }) => task.done && shadeIndex === index),
        ),
    ),
    fruitCenters: isHarvested ? listFruitCenters(geometry) : [],
  };
}
