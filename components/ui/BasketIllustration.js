import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration } from "./Illustration";
import { Sprout } from "./Sprout";

/** An empty basket, for a list of finished items that has none yet. */
export function BasketIllustration() {
  const { tree } = useColors();
  const outline = { stroke: tree.bark, strokeLinecap: "round", strokeLinejoin: "round" };
  return (
    <Illustration>
      <Path d="M138 220c0-68 68-68 68 0" fill="none" stroke={tree.root} strokeWidth={5} />
      <Path
        {...outline}
        d="M128 222h88l-9 40q-2 7-9 7h-52q-7 0-9-7Z"
        fill={tree.harvestedFoliage[4]}
        strokeWidth={3}
      />
      <Path
        {...outline}
        d="M132 239h80M136 254h72M150 222l4 47M172 222v47M194 222l-4 47"
        strokeWidth={1.5}
      />
      <Path {...outline} d="M126 222h92" strokeWidth={8} />
      <Sprout scale={0.6} x={238} y={272} />
    </Illustration>
  );
}
