import { Circle, Ellipse, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

/** A sundial on its pedestal. */
export function SundialIllustration() {
  const { tree } = useColors();
  return (
    <Illustration width={150}>
      <Circle cx={118} cy={152} fill={tree.harvestedFoliage[4]} r={20} />
      <Path d="M166 214h28q-8 26 4 46h-36q12-20 4-46Z" fill={tree.root} />
      <Path d="M154 264h52" stroke={tree.bark} strokeWidth={11} />
      <Ellipse
        cx={180}
        cy={202}
        fill={tree.openLeafFill}
        rx={56}
        ry={19}
        stroke={tree.bark}
        strokeWidth={6}
      />
      <Path
        d="M136 202h8M216 202h8M152 212l5-3M180 215v-4M208 212l-5-3"
        stroke={tree.openLeafStroke}
        strokeWidth={3}
      />
      <Path
        d="M160 203l40-48q-9 26-2 48Z"
        fill={tree.harvestedFoliage[3]}
        stroke={tree.harvestedFoliage[3]}
        strokeWidth={3}
      />
      <Sprout scale={0.75} x={254} y={274} />
    </Illustration>
  );
}
