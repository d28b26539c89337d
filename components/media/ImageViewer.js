import ZoomIn from "lucide-react-native/icons/zoom-in";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { motion } from "../../design";
import { IconButton } from "../ui";
import { FullScreenSheet } from "./FullScreenSheet";
import { MediaImage } from "./MediaImage";

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 6;

/** Keeps the scaled picture over its frame, along a side of `length`. */
function limitOffset(offset, length, scale) {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A photo that zooms with a pinch, a double tap or the header's button. */
export function ImageViewer({ mediaPath }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom() {
    "worklet";
    scale.set(withSpring(scale.get() > 1 ? 1 : TOGGLED_SCALE, motion.spring));
    offsetX.set(withSpring(0, motion.spring));
    offsetY.set(withSpring(0, motion.spring));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(limitOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap().numberOfTaps(2).onStart(toggleZoom),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width, scale.get()) },
      { translateY: limitOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <FullScreenSheet
      action={<IconButton icon={ZoomIn} label="Zoom in or out" onPress={toggleZoom} />}
      title="Photo"
    >
      <GestureDetector gesture={gesture}>
        <View style={styles.frame}>
          <Animated.View style={[styles.content, zoomStyle]}>
            <MediaImage
              allowDownscaling={false}
              contentFit="contain"
              mediaPath={mediaPath}
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </FullScreenSheet>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1, pointerEvents: "none" },
  image: { backgroundColor: "transparent", borderRadius: 0, flex: 1 },
});
