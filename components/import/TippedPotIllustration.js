import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A pot on its side, whose sprout is unharmed. */
export function TippedPotIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M170 270q8-24 28-19q18 3 34 20q-30 7-62-1Z" fill={tree.root} />
      <G transform="translate(114 243) rotate(82)">
        <Path
          d="M-31-52h62l-8 46q-1 6-7 6h-32q-6 0-7-6Z"
          fill={tree.straw}
          stroke={tree.bark}
          strokeWidth={3}
        />
        <Path d="M-14-50l6 12l-8 8l5 10" fill="none" stroke={tree.bark} strokeWidth={2} />
        <Rect fill={tree.bark} height={16} rx={5} width={74} x={-37} y={-66} />
      </G>
      <Path d="M198 254c20-6 26-22 24-44" fill="none" stroke={tree.stem} strokeWidth={4} />
      <Leaf angle={-0.9} length={34} x={222} y={213} />
      <Leaf angle={-2.3} isPale length={28} x={222} y={220} />
      <Circle cx={243} cy={272} fill={tree.root} r={3.5} />
      <Circle cx={254} cy={275} fill={tree.root} r={2} />
    </Illustration>
  );
}
