import { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

const STEM_POSITIONS = [142, 218];

/** Two equal sprouts, for devices that hold the same data. */
export function SyncIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      {STEM_POSITIONS.map((x) => (
        <G key={x}>
          <Path d={`M${x} 269q-5-30 0-58`} fill="none" stroke={tree.stem} strokeWidth={4} />
          <Leaf angle={-0.9} length={34} x={x} y={213} />
          <Leaf angle={-2.4} isPale length={28} x={x - 2} y={226} />
        </G>
      ))}
      <Path
        d="M142 274c8 28 68 28 76 0"
        fill="none"
        stroke={tree.root}
        strokeDasharray="2 6"
        strokeWidth={2.5}
      />
    </Illustration>
  );
}
