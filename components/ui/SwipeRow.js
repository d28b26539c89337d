import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useServices } from "../../context/services";
import { useColors } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";

const PANEL_WIDTH = 80;

/** A swipe of the card in `children` to either side reveals a panel, calls `onSwipe` and springs back. */
export function SwipeRow({ icon, label, tone, onSwipe, style, children }) {
  const colors = useColors();
  const { haptics } = useServices();
  const swipeableRef = useRef(null);
  // Most rows are never swiped, so the panels stay empty until then.
  const [wasDragged, setWasDragged] = useState(false);

  function handleSwipe() {
    haptics.playSelection();
    swipeableRef.current.close();
    onSwipe();
  }

  function renderPanel() {
    return (
      <View aria-hidden style={styles.panel}>
        {wasDragged && (
          <>
            <Icon color={tone} icon={icon} />
            <Text allowFontScaling={false} color={tone} variant="captionStrong">
              {label}
            </Text>
          </>
        )}
      </View>
    );
  }

  return (
    <View style={style}>
      <View style={[styles.underlay, { backgroundColor: colors[`${tone}Soft`] }]} />
      <Swipeable
        containerStyle={styles.container}
        onSwipeableOpenStartDrag={() => setWasDragged(true)}
        onSwipeableWillOpen={handleSwipe}
        overshootFriction={4}
        ref={swipeableRef}
        renderLeftActions={renderPanel}
        renderRightActions={renderPanel}
      >
        {children}
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The inset keeps the color from showing through the antialiased corners of the card at rest.
  underlay: { borderRadius: radius.lg, inset: 1, position: "absolute" },
  container: { overflow: "visible" },
  panel: { alignItems: "center", gap: spacing.xs, justifyContent: "center", width: PANEL_WIDTH },
});
