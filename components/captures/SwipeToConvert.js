import Split from "lucide-react-native/icons/split";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useServices } from "../../context/services";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Icon, Text } from "../ui";

const PANEL_WIDTH = 80;

/** Calls `onSwipe` after a swipe to either side, and springs back. */
export function SwipeToConvert({ onSwipe, children }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const swipeableRef = useRef(null);

  function renderPanel() {
    return (
      <View aria-hidden style={styles.panel}>
        <Icon color="growth" icon={Split} />
        <Text allowFontScaling={false} color="growth" variant="captionStrong">
          Sort
        </Text>
      </View>
    );
  }

  function handleSwipe() {
    haptics.playSelection();
    swipeableRef.current.close();
    onSwipe();
  }

  return (
    <View style={styles.row}>
      <View style={styles.underlay} />
      <Swipeable
        containerStyle={styles.container}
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

const useStyles = createThemedStyles((colors) => ({
  row: { marginBottom: 10 },
  // The inset keeps the color from showing through the antialiased corners of the card at rest.
  underlay: {
    backgroundColor: colors.growthSoft,
    borderRadius: radius.lg,
    inset: 1,
    position: "absolute",
  },
  container: { overflow: "visible" },
  panel: { alignItems: "center", gap: spacing.xs, justifyContent: "center", width: PANEL_WIDTH },
}));
