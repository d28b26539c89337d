import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/services";
import { useColors, useThemeName } from "../../context/theme";
import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { IconButton, SegmentedControl, TextButton } from "../ui";

const VIEW_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
];

/** `controller` comes from `useCalendarController`. */
export function CalendarToolbar({ controller, isPickingDate, onClosePicker }) {
  const { view, changePage } = controller;
  const { DatePicker } = useServices();
  const colors = useColors();
  const themeName = useThemeName();
  const { pagePadding } = usePageLayout();

  return (
    <View style={{ paddingHorizontal: pagePadding }}>
      {isPickingDate && (
        <DatePicker
          accentColor={colors.growth}
          label="Go to date"
          mode="date"
          onChange={controller.selectDate}
          onClose={onClosePicker}
          themeName={themeName}
          value={controller.selectedDate}
        />
      )}
      <View style={styles.row}>
        <View style={styles.views}>
          <SegmentedControl onChange={controller.selectView} options={VIEW_OPTIONS} value={view} />
        </View>
        <View style={styles.paging}>
          <IconButton
            color="text"
            icon={ChevronLeft}
            label={`Previous ${view}`}
            onPress={() => changePage(-1)}
            variant="plain"
          />
          <TextButton
            accessibilityLabel="Go to today"
            color="text"
            label="Today"
            onPress={controller.showToday}
          />
          <IconButton
            color="text"
            icon={ChevronRight}
            label={`Next ${view}`}
            onPress={() => changePage(1)}
            variant="plain"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingBottom: spacing.sm,
  },
  views: { minWidth: 140 },
  paging: { alignItems: "center", flexDirection: "row", marginRight: -spacing.md },
});
