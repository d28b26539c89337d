import { useId } from "react";
import { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useColors } from "../../context/theme";
import { GROUND } from "../../domain/tree/scene";

const SOIL_DEPTH = 56;

/** The glow and the mound of soil behind every tree and illustration. */
export function SceneBackdrop({ glowRadius, soilRadius, glowColor = "glow" }) {
  const colors = useColors();
  const id = useId();
  const soilPath = `M${GROUND.x - soilRadius} ${GROUND.y + 14}q${soilRadius} -31 ${2 * soilRadius} 0v${SOIL_DEPTH}h${-2 * soilRadius}Z`;

  return (
    <>
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.25} stopColor={colors[glowColor]} />
          <Stop offset={1} stopColor={colors[glowColor]} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient
          cx={0}
          cy={0}
          gradientTransform={`translate(${GROUND.x} ${GROUND.y - 4}) scale(${soilRadius} ${SOIL_DEPTH})`}
          gradientUnits="userSpaceOnUse"
          id={`${id}soil`}
          r={1}
        >
          <Stop offset={0.4} stopColor={colors.tree.soil} />
          <Stop offset={1} stopColor={colors.tree.soil} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={GROUND.x}
        cy={GROUND.y - glowRadius * 0.62}
        fill={`url(#${id}glow)`}
        r={glowRadius}
      />
      <Path d={soilPath} fill={`url(#${id}soil)`} />
    </>
  );
}
