import { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

const DROP_PATH = "M0 -7C3 -2 5 0 5 3a5 5 0 0 1 -10 0C-5 0 -3 -2 0 -7Z";
const DROP_POSITIONS = ["178 186", "160 194", "172 206"];

/** A watering can over a sprout. */
export function HabitIllustration() {
  const { tree, habit, habitSoft } = useColors();
  return (
    <Illustration>
      <G
        fill={habitSoft}
        stroke={habit}
        strokeWidth={2.5}
        transform="translate(238 166) rotate(-28)"
      >
        <Path d="M20 -12c24 -4 24 26 2 26" fill="none" />
        <Path d="M-20 4 -42 -18l-4 4L-21 16ZM-38 -23l-12 13" />
        <Path d="M-17 -20h34l5 38q0 4 -4 4h-36q-4 0 -4 -4Z" />
      </G>
      {DROP_POSITIONS.map((position) => (
        <Path
          d={DROP_PATH}
          fill={habit}
          key={position}
          transform={`translate(${position}) scale(0.8)`}
        />
      ))}
      <Path d="M160 269c3 -10 0 -20 1 -29" fill="none" stroke={tree.stem} strokeWidth={4} />
      <Leaf angle={-2.6} length={30} x={161} y={242} />
      <Leaf angle={-0.55} isPale length={34} x={161} y={242} />
    </Illustration>
  );
}
