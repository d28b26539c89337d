import { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Leaf } from "./Leaf";

/** A shoot with two leaves for an `Illustration`. It stands on (`x`, `y`) and is 70 units high. */
export function Sprout({ x, y = 269, scale = 1 }) {
  const { tree } = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 0q-4-24 1-44" fill="none" stroke={tree.stem} strokeWidth={4} />
      <Leaf angle={-2.5} length={32} x={-2} y={-26} />
      <Leaf angle={-0.9} isPale length={34} x={0} y={-42} />
    </G>
  );
}
