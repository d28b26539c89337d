import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** Loose leaves in a gust. */
export function WindIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M112 200h58a14 14 0 1 0-13-19M126 216h66M116 232h44a11 11 0 1 1-10 15"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeWidth={3}
      />
      <Leaf angle={-0.9} length={40} x={200} y={190} />
      <Leaf angle={0.4} isPale length={34} x={192} y={240} />
      <Leaf
        angle={-0.25}
        fill={tree.openLeafFill}
        length={38}
        x={212}
        y={216}
        stroke={tree.openLeafStroke}
        strokeWidth={2.5}
      />
    </Illustration>
  );
}
