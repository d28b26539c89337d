import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

/** A wheelbarrow that carries pages and a sprout. */
export function WheelbarrowIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <G stroke={tree.openLeafStroke} strokeWidth={2} transform="translate(140 176) rotate(-10)">
        <Rect fill={tree.openLeafFill} height={54} rx={6} width={40} />
        <Path d="M9 13h22M9 23h14" />
      </G>
      <Sprout scale={0.85} x={206} y={214} />
      <Path
        d="M98 208l18 4l32 34h74M154 246l-8 23"
        fill="none"
        stroke={tree.root}
        strokeWidth={6}
      />
      <Path d="M130 212h112l-26 32h-66Z" fill={tree.straw} stroke={tree.bark} strokeWidth={3} />
      <Path d="M128 212h116" stroke={tree.bark} strokeWidth={7} />
      <Circle cx={222} cy={252} fill={tree.soil} r={15} stroke={tree.bark} strokeWidth={6} />
      <Circle cx={222} cy={252} fill={tree.bark} r={4} />
    </Illustration>
  );
}
