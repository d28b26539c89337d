import {
  ANIMATION_SOURCE,
  ANIMATION_STATUS,
  KEYBOARD_STATUS,
  useBottomSheetInternal,
} from "@gorhom/bottom-sheet";
import { State } from "react-native-gesture-handler";
import { useAnimatedReaction, useDerivedValue, useSharedValue } from "react-native-reanimated";

/**
 * Moves its sheet after a change that the library drops: a resize after which the sheet fills its
 * container, as in split screen, and a keyboard that appears or hides during a drag.
 */
export function SheetPositionGuard() {
  const {
    animatedAnimationState,
    animatedContentGestureState,
    animatedDetentsState,
    animatedHandleGestureState,
    animatedKeyboardState,
    animatedPosition,
    animateToPosition,
    isInTemporaryPosition,
  } = useBottomSheetInternal();
  const needsCheck = useSharedValue(false);

  const expectedPosition = useDerivedValue(() => {
    const { highestDetentPosition = 0 } = animatedDetentsState.get();
    const { status, heightWithinContainer } = animatedKeyboardState.get();
    const keyboardHeight = status === KEYBOARD_STATUS.SHOWN ? heightWithinContainer : 0;
    return Math.max(0, highestDetentPosition - keyboardHeight);
  });

  useAnimatedReaction(
    () => expectedPosition.get(),
    // The library gets one frame to start its own animation.
    () => requestAnimationFrame(() => needsCheck.set(true)),
  );

  useAnimatedReaction(
    () =>
      needsCheck.get() &&
      animatedAnimationState.get().status === ANIMATION_STATUS.STOPPED &&
      animatedContentGestureState.get() !== State.ACTIVE &&
      animatedHandleGestureState.get() !== State.ACTIVE,
    (canCheck) => {
      if (!canCheck) return;
      needsCheck.set(false);
      const position = animatedPosition.get();
      const isClosed = position === animatedDetentsState.get().closedDetentPosition;
      if (isClosed || position === expectedPosition.get()) return;
      isInTemporaryPosition.set(animatedKeyboardState.get().status === KEYBOARD_STATUS.SHOWN);
      animateToPosition(expectedPosition.get(), ANIMATION_SOURCE.SNAP_POINT_CHANGE);
    },
  );

  return null;
}
