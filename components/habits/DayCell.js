import Moon from "lucide-react-native/icons/moon";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { formatLocalDate, formatLongDate } from "../../domain/dateFormat";
import { Icon, memoizeRow, Text, Touchable } from "../ui";
import { DAY_STATE_LABELS } from "./dayStateLabels";

const TEXT_COLORS = { done: "onPrimary", extra: "habit", missed: "textSecondary", open: "text" };

/** One day of the grid. A null `state` is a day before the habit's start, which cannot be changed. */
export const DayCell = memoizeRow(function DayCell({ date, state, isToday, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      isDisabled={!state}
      label={`${formatLongDate(date)}, ${DAY_STATE_LABELS[state] ?? "before the start"}`}
      onPress={() => onPress(date)}
      style={[styles.target, style]}
    >
      <View style={[styles.cell, styles[state], isToday && styles.today]}>
        {state === "skipped" ? (
          <Icon color="habit" icon={Moon} size={15} />
        ) : (
          <Text
            color={TEXT_COLORS[state] ?? "textMuted"}
            maxFontSizeMultiplier={1.5}
            variant="label"
          >
            {formatLocalDate(date, "d")}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  target: { height: layout.touchTarget + 1, padding: 3 },
  cell: { alignItems: "center", borderRadius: radius.md, flex: 1, justifyContent: "center" },
  done: { backgroundColor: colors.habit },
  extra: { backgroundColor: colors.habitSoft },
  skipped: { backgroundColor: colors.habitSoft },
  missed: { backgroundColor: colors.raised },
  today: { borderColor: colors.text, borderWidth: 1.5 },
}));
