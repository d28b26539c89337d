import { Circle, Ellipse, G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { GROUND } from "../../domain/tree/scene";
import { buildCrownPaths } from "../../domain/tree/treePaths";

// A foliage palette lists three canopy shades, then two leaf shades.
export const FIRST_LEAF_SHADE = 3;

/** Everything above the ground. */
export function TreeCrown({ geometry, excludedTaskId }) {
  const { tree } = useColors();
  const paths = buildCrownPaths(geometry, excludedTaskId);
  const foliage = geometry.isHarvested ? tree.harvestedFoliage : tree.foliage;

  return (
    <>
      {paths.canopyLayers.map((path, index) => (
        <Path d={path} fill={foliage[index]} key={index} />
      ))}
      <Path d={paths.wood} fill={geometry.hasCanopy ? tree.bark : tree.stem} />
      {!geometry.hasCanopy && (
        <G transform={`translate(${GROUND.x} ${GROUND.y}) rotate(-14)`}>
          <Ellipse fill={tree.bark} rx={11} ry={7} />
          <Path
            d="M-7 -1Q0 -6 7 -1"
            fill="none"
            stroke={tree.soil}
            strokeLinecap="round"
            strokeWidth={1.2}
          />
        </G>
      )}
      <Path
        d={paths.open}
        fill={tree.openLeafFill}
        stroke={tree.openLeafStroke}
        strokeLinejoin="round"
        strokeWidth={1.2}
      />
      {paths.doneByShade.map((path, index) => (
        <Path d={path} fill={foliage[FIRST_LEAF_SHADE + index]} key={index} />
      ))}
      {paths.fruitCenters.map(({ x, y }, index) => (
        <G key={index}>
          <Circle cx={x} cy={y} fill={tree.fruit} r={6} />
          <Circle cx={x - 2} cy={y - 2} fill={foliage.at(-1)} opacity={0.7} r={1.5} />
        </G>
      ))}
    </>
  );
}
