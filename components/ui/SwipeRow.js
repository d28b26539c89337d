import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useServices } from "../../context/services";
import { useColors } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";

const PANEL_WIDTH = 84;

/** Swiping the card in `children` to the right reveals a panel, calls `onSwipe` and springs back. */
export function SwipeRow({ icon, label, tone, onSwipe, children }) {
  const colors = useColors();
  const { haptics } = useServices();
  const swipeableRef = useRef(null);

  function handleOpen() {
    haptics.playSelection();
    swipeableRef.current.close();
    onSwipe();
  }

  function renderPanel() {
    return (
      <View aria-hidden style={styles.panel}>
        <View style={[styles.panelSurface, { backgroundColor: colors[`${tone}Soft`] }]} />
        <View>
          <Icon color={tone} icon={icon} />
        </View>
        <Text color={tone} maxFontSizeMultiplier={1.5} variant="captionStrong">
          {label}
        </Text>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      containerStyle={styles.container}
      leftThreshold={PANEL_WIDTH * 0.7}
      onSwipeableWillOpen={handleOpen}
      overshootLeft={false}
      ref={swipeableRef}
      renderLeftActions={renderPanel}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  panel: { alignItems: "center", gap: spacing.xs, justifyContent: "center", width: PANEL_WIDTH },
  // The surface continues under the card's rounded corners.
  panelSurface: {
    borderRadius: radius.lg,
    bottom: 0,
    left: 0,
    position: "absolute",
    right: -2 * radius.lg,
    top: 0,
  },
});
