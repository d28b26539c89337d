import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "../../context/dialog";
import { useCloseSheet, useDirtySheetGuard, useIsSheetClosing } from "../../context/sheets";
import { layout, motion, spacing } from "../../design";
import { useBackButton } from "../../hooks/common/useBackButton";
import { useInputScroll } from "../../hooks/common/useInputScroll";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { useToastClearance } from "../../hooks/common/useToastClearance";
import {
  SheetBackdrop,
  SheetBackground,
  SheetFooter,
  SheetHeader,
  SheetPartsContext,
} from "./SheetParts";
import { SheetPositionGuard } from "./SheetPositionGuard";

const ANIMATION_CONFIG = { duration: motion.durationMs.standard };
// On Android, a pan that activates in any direction takes the touches of a horizontal list.
const PAN_OFFSET_Y = [-layout.touchSlop, layout.touchSlop];

/**
 * The frame of every sheet: a title, scrolling content and a fixed `footer`.
 * Dismissing it asks first when `isDirty` is true or `onBeforeDismiss` resolves to false.
 */
export function Sheet({
  title,
  titleAccessory,
  footer,
  isDirty = false,
  onBeforeDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { pagePadding } = usePageLayout();
  const isClosing = useIsSheetClosing();
  const closeSheet = useCloseSheet();
  const sheetRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, revealInput, trackViewport, trackFocus, trackBlur } =
    useInputScroll(footerHeight);
  const { animatedPosition, topInset } = useToastClearance();
  const bottomSpace = footer ? Math.max(footerHeight - spacing.sm, 0) : insets.bottom + spacing.sm;

  async function dismissSheet() {
    if (isClosing) return;
    const isSaved = onBeforeDismiss ? await onBeforeDismiss() : !isDirty;
    if (isSaved || (await confirmDiscard())) closeSheet();
  }

  useBackButton(dismissSheet);
  useDirtySheetGuard(isDirty);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <SheetPartsContext
      value={{
        title,
        titleAccessory,
        footer,
        dismissSheet,
        setFooterHeight,
        trackFocus,
        trackBlur,
      }}
    >
      <BottomSheet
        accessibilityLabel={null}
        accessibilityRole={null}
        accessible={false}
        activeOffsetY={PAN_OFFSET_Y}
        animatedPosition={animatedPosition}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        enablePanDownToClose={!isDirty}
        footerComponent={footer ? SheetFooter : undefined}
        handleComponent={SheetHeader}
        keyboardBlurBehavior="restore"
        onClose={closeSheet}
        ref={sheetRef}
        topInset={topInset}
      >
        <SheetPositionGuard />
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealInput}
          onLayout={trackViewport}
          ref={scrollRef}
        >
          <View
            collapsable={false}
            ref={contentRef}
            style={[styles.content, { paddingHorizontal: pagePadding }]}
          >
            {children}
            <View style={{ height: bottomSpace }} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetPartsContext>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
