import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

/** An empty harvest basket. */
export function BasketIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M138 220c0-68 68-68 68 0" fill="none" stroke={tree.root} strokeWidth={5} />
      <Path
        stroke={tree.bark}
        d="M128 222h88l-9 40q-2 7-9 7h-52q-7 0-9-7Z"
        fill={tree.straw}
        strokeWidth={3}
      />
      <Path
        stroke={tree.bark}
        d="M132 239h80M136 254h72M150 222l4 47M172 222v47M194 222l-4 47"
        strokeWidth={1.5}
      />
      <Path stroke={tree.bark} d="M126 222h92" strokeWidth={8} />
      <Sprout scale={0.6} x={238} y={272} />
    </Illustration>
  );
}
