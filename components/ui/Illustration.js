import Svg from "react-native-svg";

import { SceneBackdrop } from "./SceneBackdrop";

/**
 * The frame of an empty state's picture: the tree's glow and soil behind `children`, which are SVG
 * shapes in the tree's coordinates. The ground is at (180, 268); keep shapes below y = 130.
 */
export function Illustration({ width = 280, children }) {
  return (
    <Svg aria-hidden height={width * 0.75} viewBox="40 110 280 210" width={width}>
      <SceneBackdrop glowRadius={95} soilRadius={140} />
      {children}
    </Svg>
  );
}
