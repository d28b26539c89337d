import { useEffect, useState } from "react";
import { View } from "react-native";

import { SKELETON_DELAY_MS } from "../../constants/timing";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Card } from "./Card";
import { Text } from "./Text";

const CARD_OPACITIES = [1, 0.7, 0.4];

/** Placeholder cards. They appear after a delay, so a fast load does not flash. */
export function Skeleton({ message }) {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible aria-label={message ?? "Loading"} role="progressbar" style={styles.skeleton}>
      {message ? (
        <Text align="center" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  card: { gap: spacing.md },
  line: { backgroundColor: colors.raised, borderRadius: radius.pill, height: 12 },
  shortLine: { width: "45%" },
}));
