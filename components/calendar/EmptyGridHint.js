import { StyleSheet, View } from "react-native";

import { FIRST_PULL_MESSAGE } from "../../constants/messages";
import { spacing } from "../../design";
import { useIsFirstPull } from "../../hooks/common/useIsFirstPull";
import { Card, Text } from "../ui";
import { FenceIllustration } from "./FenceIllustration";
import { SundialIllustration } from "./SundialIllustration";

/** Floats over the columns of an empty `grid`, and lets taps through to its slots. */
export function EmptyGridHint({ grid }) {
  const isFirstPull = useIsFirstPull();
  const periodName = grid.dayCount > 1 ? "week" : "day";

  return (
    <View style={[styles.overlay, { marginLeft: grid.gutterWidth }]}>
      <Card style={styles.card}>
        {periodName === "week" ? <FenceIllustration /> : <SundialIllustration />}
        <Text align="center" color="textSecondary" variant="supporting">
          {isFirstPull ? FIRST_PULL_MESSAGE : `A clear ${periodName}. Tap a time to plan.`}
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
