import { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";

/** A shoot with two leaves for an `Illustration`. It stands on (`x`, `y`) and is 70 units high. */
export function Sprout({ x, y = 269, scale = 1 }) {
  const { tree } = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0 0q-4-24 1-44"
        fill="none"
        stroke={tree.stem}
        strokeLinecap="round"
        strokeWidth={4}
      />
      <Path d={buildLeafPath({ x: -2, y: -26 }, -2.5, 32)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 0, y: -42 }, -0.9, 34)} fill={tree.foliage[4]} />
    </G>
  );
}
