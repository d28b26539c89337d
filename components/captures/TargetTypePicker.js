import Bean from "lucide-react-native/icons/bean";
import { View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { createThemedStyles } from "../../context/theme";
import { spacing } from "../../design";
import { TARGET_TYPE_LABELS } from "../../domain/captures/captureText";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Card, Icon, Text } from "../ui";

const TARGET_ICONS = { ...ITEM_ICONS, project: Bean };

export function TargetTypePicker({ value, onChange }) {
  const styles = useStyles();
  const { hasLargeText } = usePageLayout();

  return (
    <View
      aria-label="Turn into"
      role="radiogroup"
      style={hasLargeText ? styles.column : styles.row}
    >
      {Object.entries(TARGET_TYPE_LABELS).map(([targetType, label]) => {
        const isSelected = targetType === value;
        const color = isSelected ? "growth" : "text";
        return (
          <Card
            aria-checked={isSelected}
            key={targetType}
            label={label}
            onPress={() => onChange(targetType)}
            role="radio"
            style={[
              styles.card,
              hasLargeText ? styles.wideCard : styles.cell,
              isSelected && styles.selectedCard,
            ]}
          >
            <Icon color={color} icon={TARGET_ICONS[targetType]} size={22} />
            <Text color={color} variant="bodyStrong">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.sm },
  card: { alignItems: "center", gap: 6, paddingHorizontal: spacing.xs, paddingVertical: 14 },
  wideCard: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg },
  cell: { flex: 1 },
  selectedCard: { backgroundColor: colors.growthSoft, borderColor: colors.growth },
}));
