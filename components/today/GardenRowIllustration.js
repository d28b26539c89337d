import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

/** Sprouts along a planting line, for a day with nothing left to plan. */
export function GardenRowIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M104 188q76 18 152 0" fill="none" stroke={tree.root} strokeWidth={2} />
      <Path d="M104 272v-92M256 272v-92" stroke={tree.bark} strokeWidth={6} />
      <Sprout scale={0.7} x={136} />
      <Sprout scale={0.9} x={180} />
      <Sprout scale={0.7} x={226} />
    </Illustration>
  );
}
