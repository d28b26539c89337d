import { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "../ui";

const STEM_POSITIONS = [142, 218];

/** Two equal sprouts, for devices that hold the same data. */
export function SyncIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      {STEM_POSITIONS.map((x) => (
        <G key={x}>
          <Path
            d={`M${x} 269q-5-30 0-58`}
            fill="none"
            stroke={tree.stem}
            strokeLinecap="round"
            strokeWidth={4}
          />
          <Path d={buildLeafPath({ x, y: 213 }, -0.9, 34)} fill={tree.foliage[3]} />
          <Path d={buildLeafPath({ x: x - 2, y: 226 }, -2.4, 28)} fill={tree.foliage[4]} />
        </G>
      ))}
      <Path
        d="M142 274c8 28 68 28 76 0"
        fill="none"
        stroke={tree.root}
        strokeDasharray="2 6"
        strokeLinecap="round"
        strokeWidth={2.5}
      />
    </Illustration>
  );
}
