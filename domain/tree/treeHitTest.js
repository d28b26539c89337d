import { minBy } from "es-toolkit/array/minBy";

import { getCurvePoint, measureDistance, movePoint } from "./shapes";

const MAX_TAP_DISTANCE = 24;
const SAMPLE_RATIOS = [0.15, 0.3, 0.45, 0.6, 0.75, 0.9];
// A leaf is a small target beside a limb, so a tap counts as this much closer to it.
const LEAF_RADIUS = 7;

function sampleCurve(curve, part) {
  return SAMPLE_RATIOS.map((ratio) => ({ center: getCurvePoint(curve, ratio), radius: 0, part }));
}

/** Returns the part nearest to `point`: `{question}`, `{isTrunk}`, `{branch}` or `{task}`, or null. */
export function findTreePartAt({ roots, trunk, limbs }, point) {
  const targets = [
    ...roots.flatMap(({ curve, question }) => sampleCurve(curve, { question })),
    ...sampleCurve(trunk.curve, { isTrunk: true }),
    ...limbs.flatMap(({ curve, branch }) => (branch ? sampleCurve(curve, { branch }) : [])),
    ...limbs
      .flatMap((limb) => limb.leafShapes)
      .map(({ base, angle, length, task }) => ({
        center: movePoint(base, angle, length / 2),
        radius: LEAF_RADIUS,
        part: { task },
      })),
  ];
  const getDistance = (target) => measureDistance(target.center, point) - target.radius;
  const nearestTarget = minBy(targets, getDistance);
  return getDistance(nearestTarget) <= MAX_TAP_DISTANCE ? nearestTarget.part : null;
}
