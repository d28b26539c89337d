import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet } from "react-native";

import { layout, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The header of a group that collapses. */
export function DisclosureRow({ icon, label, isExpanded, onToggle }) {
  return (
    <Touchable aria-expanded={isExpanded} label={label} onPress={onToggle} style={styles.row}>
      {icon && <Icon color="textMuted" icon={icon} size={16} />}
      <Text color="textMuted" style={styles.label} variant="label">
        {label}
      </Text>
      <Icon color="textMuted" icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: layout.touchTarget,
  },
  label: { flex: 1 },
});
