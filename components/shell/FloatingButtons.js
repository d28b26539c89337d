import { router } from "expo-router";
import Feather from "lucide-react-native/icons/feather";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, shadows, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Icon, Touchable } from "../ui";

/** A tab's "+" button, and beside it the one-tap way to capture. */
export function FloatingButtons({ createAction }) {
  const styles = useStyles();
  const { pagePadding } = usePageLayout();

  return (
    <View style={[styles.row, { right: pagePadding }]}>
      <Touchable
        label="Capture a thought"
        onPress={() => router.navigate("/capture")}
        style={[styles.button, styles.captureButton]}
      >
        <Icon icon={Feather} />
      </Touchable>
      <Touchable
        label={createAction.label}
        onPress={createAction.onPress}
        style={[styles.button, styles.createButton]}
      >
        <Icon color="onPrimary" icon={Plus} size={26} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: "center",
    bottom: spacing.lg,
    flexDirection: "row",
    gap: 10,
    pointerEvents: "box-none",
    position: "absolute",
  },
  button: { alignItems: "center", boxShadow: shadows.floating, justifyContent: "center" },
  captureButton: {
    backgroundColor: colors.raised,
    borderColor: colors.floatingBorder,
    borderRadius: radius.lg,
    borderWidth: 1,
    height: 48,
    width: 48,
  },
  createButton: { backgroundColor: colors.primary, borderRadius: radius.xl, height: 56, width: 56 },
}));
