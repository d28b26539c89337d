import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

export function SignpostIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M172 266V162" stroke={tree.root} strokeWidth={9} />
      <Path
        d="M138 172h76l17 17l-17 17h-76Z"
        fill={tree.straw}
        stroke={tree.bark}
        strokeWidth={3}
      />
      <Path d="M152 184h52M152 194h32" stroke={tree.bark} strokeWidth={3} />
      <Sprout scale={0.7} x={210} />
    </Illustration>
  );
}
