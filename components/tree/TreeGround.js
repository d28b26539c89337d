import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildRootPaths } from "../../domain/tree/treePaths";
import { SceneBackdrop } from "../ui";

/** The glow, the soil and the six roots. `viewWidth` is the visible width, in scene units. */
export function TreeGround({ geometry, viewWidth }) {
  const { tree } = useColors();
  const paths = buildRootPaths(geometry);
  return (
    <>
      <SceneBackdrop
        glowColor={geometry.isHarvested ? "harvestSoft" : "glow"}
        glowRadius={viewWidth * 0.44}
        soilRadius={viewWidth / 2}
      />
      <Path
        d={paths.unanswered}
        fill="none"
        stroke={tree.root}
        strokeDasharray={[1, 5]}
        strokeLinecap="round"
        strokeWidth={1.6}
      />
      <Path d={paths.answered} fill={tree.root} />
    </>
  );
}
