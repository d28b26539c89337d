import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

export function HourglassIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M140 164c0 34 24 38 24 51s-24 17-24 51h60c0-34-24-38-24-51s24-17 24-51Z"
        fill={tree.openLeafFill}
        stroke={tree.openLeafStroke}
        strokeWidth={3}
      />
      <Path
        d="M150 182h40q-6 13-20 25q-14-12-20-25ZM154 261q16-20 32 0Z"
        fill={tree.harvestedFoliage[3]}
      />
      <Path d="M134 163h72M134 266h72" stroke={tree.bark} strokeWidth={8} />
      <Sprout scale={0.7} x={232} y={271} />
    </Illustration>
  );
}
