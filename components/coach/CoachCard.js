import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";

import { openSheet } from "../../context/sheets";
import { spacing } from "../../design";
import { useCoach } from "../../hooks/coach/useCoach";
import { Card, Icon, Text, TextButton } from "../ui";

export function CoachCard() {
  const { advice, dismissAdvice } = useCoach();
  if (!advice) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon color="growth" icon={Sparkles} size={16} />
        <Text color="growth" role="heading" variant="label">
          Coach
        </Text>
      </View>
      <Text selectable>{advice.text}</Text>
      <View style={styles.actions}>
        <TextButton
          label="Why this?"
          onPress={() => openSheet("adviceBasis", { basis: advice.basis })}
        />
        <TextButton
          color="textSecondary"
          label="Dismiss"
          onPress={() => dismissAdvice(advice.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingBottom: spacing.xs },
  heading: { alignItems: "center", flexDirection: "row", gap: 6, marginBottom: 6 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
