import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";

/** One short bar for each of the day `states`, oldest first. */
export function RecentDayMarks({ states }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {states.map((state, index) => (
        <View key={index} style={[styles.mark, styles[state]]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: spacing.xs, marginTop: spacing.sm },
  mark: {
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
    flex: 1,
    height: 6,
    maxWidth: 22,
  },
  done: { backgroundColor: colors.habit },
  extra: { backgroundColor: colors.habit, opacity: 0.5 },
  missed: { backgroundColor: colors.card, borderColor: colors.controlBorder, borderWidth: 1 },
  open: { backgroundColor: colors.card, borderColor: colors.habit, borderWidth: 1 },
}));
