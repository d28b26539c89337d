// The bottom sheet takes these parts as component types, so their content arrives through context.
import { BottomSheetFooter } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, use, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DOUBLE_TAP_TIMEOUT_MS } from "../../constants/timing";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export const SheetPartsContext = createContext(null);

export function SheetBackdrop({ animatedIndex, style }) {
  const styles = useStyles();
  const { dismissSheet } = use(SheetPartsContext);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const [mountTime] = useState(Date.now);

  // The second tap of a double tap on the control that opened the sheet arrives here.
  function handlePress() {
    if (Date.now() - mountTime >= DOUBLE_TAP_TIMEOUT_MS) dismissSheet();
  }

  return (
    <Animated.View style={[style, styles.backdrop, fadeStyle]}>
      <Pressable
        accessible={false}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
        tabIndex={-1}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHeader() {
  const styles = useStyles();
  const { pagePadding } = usePageLayout();
  const { title, titleAccessory, dismissSheet } = use(SheetPartsContext);
  return (
    <View style={[styles.header, { paddingHorizontal: pagePadding }]}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <Text numberOfLines={2} role="heading" style={styles.title} variant="heading">
          {title}
        </Text>
        {titleAccessory}
        <IconButton
          icon={X}
          label="Close"
          onPress={dismissSheet}
          style={styles.closeButton}
          variant="plain"
        />
      </View>
    </View>
  );
}

export function SheetFooter({ animatedFooterPosition }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pagePadding } = usePageLayout();
  const { footer, setFooterHeight } = use(SheetPartsContext);
  // The keyboard covers the system's bar, and the library drops `bottomInset` while it is open.
  // The footer's background overflows into that inset, so that no content shows through.
  const bottomInset = Math.max(insets.bottom - spacing.lg, 0);
  const padding = {
    marginBottom: -bottomInset,
    paddingBottom: spacing.lg + bottomInset,
    paddingHorizontal: pagePadding,
  };
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition} bottomInset={bottomInset}>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, padding]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
  },
  header: { gap: spacing.xs, paddingBottom: spacing.sm, paddingTop: 10 },
  handle: {
    alignSelf: "center",
    backgroundColor: colors.controlBorder,
    borderRadius: radius.pill,
    height: 4,
    width: 36,
  },
  titleRow: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  footer: { backgroundColor: colors.background, gap: spacing.md, paddingTop: spacing.md },
}));
