import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { useAgendaCaption } from "../../hooks/today/todayQueries";
import { Card, Icon, Text } from "../ui";

export function TodayCard() {
  const styles = useStyles();
  const caption = useAgendaCaption() ?? "Your day in one list";

  return (
    <Card label={`Today, ${caption}`} onPress={() => router.navigate("/today")} style={styles.card}>
      <View style={styles.icon}>
        <Icon color="harvest" icon={Sun} />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">Today</Text>
        <Text color="textSecondary" variant="supporting">
          {caption}
        </Text>
      </View>
      <Icon color="textMuted" icon={ChevronRight} size={18} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.md, padding: spacing.md },
  icon: { backgroundColor: colors.harvestSoft, borderRadius: radius.md, padding: 10 },
  texts: { flex: 1 },
}));
