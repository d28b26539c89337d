import { StyleSheet, View } from "react-native";
import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { spacing } from "../../design";
import { buildLeafPath } from "../../domain/tree/shapes";
import { useIsFirstPull } from "../../hooks/common/useIsFirstPull";
import { Card, Illustration, Text } from "../ui";

/** Floats over an empty grid, and lets taps through to its slots. */
export function EmptyGridHint({ periodName }) {
  const { tree } = useColors();
  const isFirstPull = useIsFirstPull();

  return (
    <View style={styles.overlay}>
      <Card style={styles.card}>
        <Illustration width={130}>
          <Circle cx={238} cy={165} fill={tree.harvestedFoliage[4]} r={24} />
          <Path
            d="M176 270q-4 -34 2 -62"
            fill="none"
            stroke={tree.stem}
            strokeLinecap="round"
            strokeWidth={6}
          />
          <Path d={buildLeafPath({ x: 175, y: 232 }, -2.6, 56)} fill={tree.foliage[3]} />
          <Path d={buildLeafPath({ x: 177, y: 212 }, -1.1, 52)} fill={tree.foliage[4]} />
        </Illustration>
        <Text align="center" color="textSecondary" variant="supporting">
          {isFirstPull
            ? "Bringing your forest over…"
            : `A clear ${periodName}. Tap a time to plan.`}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    padding: spacing.xxl,
    pointerEvents: "none",
    position: "absolute",
  },
  card: { alignItems: "center", paddingTop: spacing.xs },
});
