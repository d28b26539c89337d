import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

const PICKET_POSITIONS = [99, 126, 153, 180, 207, 234, 261];

/** A fence with a picket for each day of the week. */
export function FenceIllustration() {
  const { tree } = useColors();
  return (
    <Illustration width={150}>
      <Path d="M86 214h188M86 250h188" stroke={tree.root} strokeWidth={7} />
      {PICKET_POSITIONS.map((x) => (
        <Path
          d={`M${x - 8} 274v-80l8-12l8 12v80Z`}
          fill={tree.openLeafFill}
          key={x}
          stroke={tree.bark}
          strokeWidth={3}
        />
      ))}
      <Path
        d="M118 276c4-46 54-22 76-52s18-50 44-60"
        fill="none"
        stroke={tree.stem}
        strokeWidth={5}
      />
      <Leaf angle={-2.1} isPale length={34} x={144} y={246} />
      <Leaf angle={0.3} length={36} x={192} y={226} />
      <Leaf angle={-2.2} length={34} x={216} y={182} />
      <Leaf angle={-0.6} isPale length={38} x={236} y={165} />
    </Illustration>
  );
}
