import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../context/theme";
import { layout, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { ScreenToast } from "./ScreenToast";

/**
 * The frame of every screen: a fixed `header` and `footer` around `children`, clear of the system
 * bars and the keyboard. `children`, and `toolbar` below them, reach the screen's edges and apply
 * `pagePadding` themselves.
 */
export function Screen({
  header,
  toolbar,
  footer,
  isAboveTabBar = false,
  floatingButtons,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pagePadding } = usePageLayout();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const toastBottom = floatingButtons ? layout.floatingButtonClearance - spacing.md : spacing.sm;

  return (
    // The keyboard covers the bottom inset, so that much less padding is needed while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={{ paddingHorizontal: pagePadding, paddingTop: insets.top + spacing.md }}>
        {header}
      </View>
      <View style={styles.body}>
        {children}
        {floatingButtons}
        <ScreenToast bottom={toastBottom} />
      </View>
      {toolbar}
      {footer ? (
        <View style={[styles.footer, { paddingHorizontal: pagePadding }]}>{footer}</View>
      ) : null}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  body: { flex: 1 },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
}));
