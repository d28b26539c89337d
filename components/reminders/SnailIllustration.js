import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

/** A snail on its way to a sprout. */
export function SnailIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M88 272l20-2" stroke={tree.openLeafStroke} strokeDasharray="1 7" strokeWidth={2.5} />
      <Path d="M208 226l-5-19M217 226l7-18" stroke={tree.bark} strokeWidth={3} />
      <Circle cx={203} cy={205} fill={tree.bark} r={3.5} />
      <Circle cx={225} cy={206} fill={tree.bark} r={3.5} />
      <Path d="M114 270q14-14 36-15h38q10 0 11-18c1-20 27-20 27 0q0 33-28 33Z" fill={tree.bark} />
      <Path d="M211 236q4 4 8 0" fill="none" stroke={tree.soil} strokeWidth={2} />
      <Circle cx={164} cy={226} fill={tree.straw} r={33} stroke={tree.root} strokeWidth={3} />
      <Path
        d="M186 251c14-22 0-46-22-46c-26 0-28 38-3 39c17 0 19-24 4-25q-8 0-8 8"
        fill="none"
        stroke={tree.root}
        strokeWidth={3}
      />
      <Sprout scale={0.5} x={162} y={192} />
      <Sprout scale={0.6} x={262} y={274} />
    </Illustration>
  );
}
