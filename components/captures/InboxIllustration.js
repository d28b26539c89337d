import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "../ui";

/** An empty wooden tray, with a leaf drifting toward it. */
export function InboxIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M143 206h74l19 30H124Z"
        fill={tree.soil}
        stroke={tree.root}
        strokeLinejoin="round"
        strokeWidth={5}
      />
      <Path
        d="M124 236h33l7 11h32l7-11h33v23q0 8-8 8h-96q-8 0-8-8Z"
        fill={tree.bark}
        stroke={tree.bark}
        strokeLinejoin="round"
        strokeWidth={5}
      />
      <Path
        d="M214 164c12-8 14-18 8-28"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeDasharray="1 6"
        strokeLinecap="round"
        strokeWidth={2}
      />
      <Path d={buildLeafPath({ x: 207, y: 168 }, 2.65, 40)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 150, y: 172 }, -2.2, 19)} fill={tree.foliage[4]} />
      <Path d={buildLeafPath({ x: 256, y: 272 }, -1.1, 20)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 256, y: 272 }, -2, 14)} fill={tree.foliage[4]} />
      <Circle cx={112} cy={204} fill={tree.harvestedFoliage[3]} r={2.5} />
    </Illustration>
  );
}
