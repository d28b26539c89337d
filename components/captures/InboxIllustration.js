import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** An empty wooden tray, with a leaf drifting toward it. */
export function InboxIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M143 206h74l19 30v16H124v-16ZM143 206v20m0 0l-6 10M217 206v20m0 0l6 10M143 226h74"
        fill={tree.openLeafFill}
        stroke={tree.bark}
        strokeWidth={3}
      />
      <Path
        d="M124 236h33l7 11h32l7-11h33v23q0 8-8 8h-96q-8 0-8-8Z"
        fill={tree.straw}
        stroke={tree.bark}
        strokeWidth={3}
      />
      <Path
        d="M214 164c12-8 14-18 8-28"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeDasharray="1 6"
        strokeWidth={2}
      />
      <Leaf angle={2.65} length={40} x={207} y={168} />
      <Leaf angle={-2.2} isPale length={19} x={150} y={172} />
      <Leaf angle={-1.1} length={20} x={256} y={272} />
      <Leaf angle={-2} isPale length={14} x={256} y={272} />
      <Circle cx={112} cy={204} fill={tree.harvestedFoliage[3]} r={2.5} />
    </Illustration>
  );
}
