import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A birdhouse that nobody has moved into. */
export function BirdhouseIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M176 268v-48" stroke={tree.root} strokeWidth={9} />
      <Path
        d="M146 174l30-28l30 28l-5 46h-50Z"
        fill={tree.straw}
        stroke={tree.bark}
        strokeWidth={3}
      />
      <Path d="M136 179l40-38l40 38M146 221h60" fill="none" stroke={tree.bark} strokeWidth={8} />
      <Circle cx={176} cy={183} fill={tree.soil} r={11} stroke={tree.bark} strokeWidth={3} />
      <Circle cx={176} cy={205} fill={tree.bark} r={3} />
      <Path d="M164 270c0-14 26-10 24-22q8-6 24-6" fill="none" stroke={tree.stem} strokeWidth={3} />
      <Leaf angle={-0.5} length={28} x={210} y={242} />
      <Leaf angle={-2.6} isPale length={26} x={166} y={264} />
      <Leaf angle={0.6} isPale length={19} x={196} y={245} />
    </Illustration>
  );
}
