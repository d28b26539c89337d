import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Divider } from "./Divider";

/** One row of a virtualized list. Consecutive rows look like one `ListGroup`. */
export function CardRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  firstRow: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, borderTopWidth: 1 },
  lastRow: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    borderBottomWidth: 1,
  },
}));
