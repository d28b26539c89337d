import { uniqBy } from "es-toolkit/array/uniqBy";
import { clamp } from "es-toolkit/math/clamp";

import { GROUND, SCENE } from "./scene";
import { getCurvePoint, interpolateNumber } from "./shapes";

const MIN_LABEL_WIDTH = 108;
const MIN_LABEL_Y = 18;

/** `x` is the label's edge that faces the trunk; `width` is the distance from there to the scene's edge. */
function createLabel(limb, side, x, y) {
  const availableWidth = side < 0 ? x : SCENE.width - x;
  return {
    branch: limb.branch,
    side,
    width: Math.max(availableWidth, MIN_LABEL_WIDTH),
    y: clamp(y, MIN_LABEL_Y, GROUND.y - 22),
  };
}

function createLowerLabel(limb) {
  const [start] = limb.curve;
  return createLabel(limb, limb.side, start.x + limb.side * 42, start.y + 20);
}

function createUpperLabel(limb, side, clearance) {
  const tip = getCurvePoint(limb.curve, 1);
  if (limb.side === 0) return createLabel(limb, side, tip.x + side * clearance, tip.y - 24);
  return createLabel(limb, side, tip.x + side * clearance * 0.6, tip.y - clearance * 0.9);
}

/**
 * Positions up to four branch labels where they cover no leaf: under the lowest limb of each side
 * and over the highest. The top limb takes an upper position that is free.
 */
export function layOutBranchLabels({ limbs, sizeRatio }) {
  const namedLimbs = uniqBy(
    limbs.filter((limb) => limb.branch?.name),
    (limb) => limb.branch,
  );
  const clearance = interpolateNumber(30, 54, sizeRatio);
  const unlabeledTopLimbs = namedLimbs.filter((limb) => limb.side === 0);

  return [1, -1].flatMap((side) => {
    const lowestLimb = limbs.find((limb) => limb.side === side);
    const higherLimbs = namedLimbs.filter((limb) => limb.side === side && limb !== lowestLimb);
    const upperLimb = higherLimbs.at(-1) ?? unlabeledTopLimbs.pop();
    return [
      namedLimbs.includes(lowestLimb) && createLowerLabel(lowestLimb),
      upperLimb && createUpperLabel(upperLimb, side, clearance),
    ].filter(Boolean);
  });
}
