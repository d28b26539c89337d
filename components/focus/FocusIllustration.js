import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A shoot inside a timer's ring. */
export function FocusIllustration() {
  const { tree, border, growth } = useColors();
  return (
    <Illustration>
      <Circle cx={180} cy={206} fill="none" r={60} stroke={border} strokeWidth={5} />
      <Path d="M180 146a60 60 0 1 1 -52 90" fill="none" stroke={growth} strokeWidth={5} />
      <Path d="M180 264q-4 -30 1 -56" fill="none" stroke={tree.stem} strokeWidth={4} />
      <Leaf angle={-2.5} length={36} x={178} y={228} />
      <Leaf angle={-0.9} isPale length={38} x={180} y={211} />
    </Illustration>
  );
}
