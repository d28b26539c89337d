import { Circle, G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A spade in raked soil. */
export function SpadeIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M120 286q60-4 124 0M142 297q38-3 76 0"
        fill="none"
        stroke={tree.root}
        strokeDasharray="9 8"
        strokeWidth={2.5}
      />
      <G transform="translate(168 270) rotate(9)">
        <Path
          d="M0-44v-62M0-106c-15-5-15-16-14-24h28c1 8 1 19-14 24"
          fill="none"
          stroke={tree.bark}
          strokeWidth={7}
        />
        <Path
          d="M-22-48h44v28q0 18-22 27q-22-9-22-27Z"
          fill={tree.openLeafFill}
          stroke={tree.openLeafStroke}
          strokeWidth={3}
        />
        <Path d="M-5-58h10v22l-5 12l-5-12Z" fill={tree.openLeafStroke} />
      </G>
      <Path d="M134 273q16-17 34-15q20-1 36 15q-35 12-70 0Z" fill={tree.root} />
      <Circle cx={230} cy={259} fill={tree.fruit} r={11} />
      <Path d="M230 250v-6" stroke={tree.bark} strokeWidth={2.5} />
      <Leaf angle={-0.5} length={15} x={230} y={246} />
      <Leaf angle={2.3} fill={tree.harvestedFoliage[3]} length={24} x={130} y={196} />
      <Leaf angle={-0.4} fill={tree.harvestedFoliage[4]} length={19} x={218} y={196} />
    </Illustration>
  );
}
