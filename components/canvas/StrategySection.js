import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { Card, Text } from "../ui";

const PROMPT = "What's the approach that holds this project up? Tap to write it down.";

/** Without `onEdit` the strategy is read-only. */
export function StrategySection({ strategy, onEdit }) {
  const hasStrategy = strategy.trim() !== "";
  const placeholder = onEdit ? PROMPT : "No strategy was written.";
  const shownText = hasStrategy ? strategy : placeholder;
  return (
    <Card label={`Strategy: ${shownText}`} onPress={onEdit} style={styles.card}>
      <Text color={hasStrategy ? "growth" : "textMuted"} variant="label">
        Strategy
      </Text>
      <Text color={hasStrategy ? "text" : "textMuted"}>{shownText}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
