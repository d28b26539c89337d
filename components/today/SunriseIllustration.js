import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A sprout that leans toward the sun. */
export function SunriseIllustration() {
  const { tree } = useColors();
  const sunColor = tree.harvestedFoliage[4];
  return (
    <Illustration>
      <Circle cx={218} cy={176} fill={sunColor} r={18} />
      <Path
        d="M218 149v-8M218 203v8M191 176h-8M245 176h8M199 157l-6 -6M237 157l6 -6M199 195l-6 6M237 195l6 6"
        stroke={sunColor}
        strokeWidth={3}
      />
      <Path d="M164 269q-4 -24 4 -42" fill="none" stroke={tree.stem} strokeWidth={4} />
      <Leaf angle={-2.5} length={38} x={163} y={245} />
      <Leaf angle={-0.5} isPale length={32} x={167} y={229} />
    </Illustration>
  );
}
