import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { navigateBack } from "../../hooks/common/navigation";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** The header of a screen above the tabs. `children` replace the title; `action` is one button. */
export const NavigationHeader = memo(function NavigationHeader({
  title,
  action,
  backIcon = ChevronLeft,
  onBack = navigateBack,
  children,
}) {
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label="Back" onPress={onBack} />
      <View style={styles.center}>
        {title ? (
          <Text
            align="center"
            maxFontSizeMultiplier={layout.maxHeaderFontScale}
            numberOfLines={2}
            role="heading"
            variant="section"
          >
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  center: { flex: 1 },
  action: { minWidth: layout.touchTarget },
});
