import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { fonts, radius, spacing } from "../../design";
import { Text } from "../ui";

const MAX_COUNT = 99;

/** A count over the top right corner of a tab's icon. */
export function TabBadge({ count }) {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <View style={styles.badge}>
        <Text allowFontScaling={false} color="onPrimary" style={styles.count} variant="tab">
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { flexDirection: "row", left: 14, position: "absolute", top: -7, width: 40 },
  badge: {
    alignItems: "center",
    backgroundColor: colors.growth,
    borderColor: colors.background,
    borderRadius: radius.pill,
    borderWidth: 2,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
  },
  count: { fontFamily: fonts.semiBold },
}));
