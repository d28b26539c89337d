import { memo } from "react";
import Svg from "react-native-svg";

import { GROUND, SCENE } from "../../domain/tree/scene";
import { interpolateNumber } from "../../domain/tree/shapes";
import { buildTreeGeometry } from "../../domain/tree/treeGeometry";
import { TreeCrown } from "./TreeCrown";
import { TreeGround } from "./TreeGround";

const MIN_VIEW_HEIGHT = 225;
const VIEW_BOTTOM = SCENE.height - 8;

/** A still drawing of a project summary. A small tree is magnified, but stays smaller than a large one. */
export const ProjectTree = memo(function ProjectTree({ project, width, height }) {
  const geometry = buildTreeGeometry(project);
  const viewHeight = interpolateNumber(
    MIN_VIEW_HEIGHT + geometry.limbs.length * 3,
    VIEW_BOTTOM,
    geometry.sizeRatio,
  );
  const viewWidth = (viewHeight * width) / height;
  const viewBox = [GROUND.x - viewWidth / 2, VIEW_BOTTOM - viewHeight, viewWidth, viewHeight].join(
    " ",
  );

  return (
    <Svg aria-hidden height={height} viewBox={viewBox} width={width}>
      <TreeGround geometry={geometry} viewWidth={Math.min(viewWidth, viewHeight * 1.1)} />
      <TreeCrown geometry={geometry} />
    </Svg>
  );
});
