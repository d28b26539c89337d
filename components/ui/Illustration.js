import Svg, { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { SceneBackdrop } from "./SceneBackdrop";

const GRASS_PATH = "M90 286l-4-7M94 285v-10M98 286l4-6M268 290l-3-7M272 290l3-9";

/**
 * The frame of an empty state's picture: the tree's glow and soil behind `children`, which are SVG
 * shapes in the tree's coordinates. The ground is at (180, 268); keep shapes below y = 130.
 */
export function Illustration({ width = 280, children }) {
  const { tree } = useColors();
  return (
    <Svg aria-hidden height={width * 0.75} viewBox="40 110 280 210" width={width}>
      <SceneBackdrop glowRadius={95} soilRadius={140} />
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path d={GRASS_PATH} opacity={0.55} stroke={tree.stem} strokeWidth={2} />
        {children}
      </G>
    </Svg>
  );
}
