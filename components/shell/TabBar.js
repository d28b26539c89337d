import CalendarDays from "lucide-react-native/icons/calendar-days";
import Droplets from "lucide-react-native/icons/droplets";
import Inbox from "lucide-react-native/icons/inbox";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Trees from "lucide-react-native/icons/trees";
import { memo } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { useOpenCaptureCount } from "../../hooks/captures/captureQueries";
import { FocusBar } from "../focus";
import { Icon, Selectable, Text } from "../ui";
import { TabBadge } from "./TabBadge";

export const TABS = [
  { name: "index", label: "Forest", icon: Trees },
  { name: "inbox", label: "Inbox", icon: Inbox },
  { name: "notes", label: "Notes", icon: NotebookText },
  { name: "habits", label: "Habits", icon: Droplets },
  { name: "calendar", label: "Calendar", icon: CalendarDays },
];

const Tab = memo(function Tab({ name, label, icon, badgeCount, isSelected, onSelect }) {
  const styles = useStyles();
  const color = isSelected ? "text" : "textMuted";
  return (
    <Selectable
      accessibilityHint={badgeCount > 0 ? `${badgeCount} to sort` : undefined}
      aria-selected={isSelected}
      label={label}
      onPress={() => onSelect(name)}
      role="tab"
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      <View>
        <Icon color={color} icon={icon} size={23} />
        {badgeCount > 0 && <TabBadge count={badgeCount} />}
      </View>
      <Text color={color} numberOfLines={1} variant="tab">
        {label}
      </Text>
    </Selectable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const openCaptureCount = useOpenCaptureCount();
  const selectedName = state.routes[state.index].name;

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <FocusBar />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            {...tab}
            badgeCount={tab.name === "inbox" ? openCaptureCount : 0}
            isSelected={tab.name === selectedName}
            key={tab.name}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: "center",
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tabs: {
    flexDirection: "row",
    maxWidth: layout.maxContentWidth,
    paddingHorizontal: spacing.xs,
    width: "100%",
  },
  tab: { alignItems: "center", flex: 1, gap: spacing.xs, minHeight: 54 },
  indicator: { borderRadius: radius.pill, height: 2, marginBottom: spacing.xs, width: 18 },
  selectedIndicator: { backgroundColor: colors.text },
}));
