import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { IconButton } from "../ui";
import { listToolbarButtons } from "./toolbarButtons";

const BORDER_WIDTH = 1;

function selectActiveBlockState({ blocks, activeBlockId }) {
  const index = blocks.findIndex((block) => block.id === activeBlockId);
  return {
    activeType: blocks[index]?.type,
    isFirst: index === 0,
    isLast: index === blocks.length - 1,
  };
}

/** The buttons that do not fit `width` are in a second row, which "More tools" opens. */
export function EditorToolbar({ editor, width, onAddImage }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const blockState = useStore(editor.store, useShallow(selectActiveBlockState));
  const buttons = listToolbarButtons(editor, blockState, onAddImage);
  const innerWidth = width - 2 * BORDER_WIDTH;
  const columnCount = Math.min(buttons.length, Math.floor(innerWidth / layout.touchTarget));
  const hasOverflow = columnCount < buttons.length;
  const visibleCount = hasOverflow ? columnCount - 1 : columnCount;

  function renderButton(buttonProps) {
    const isChecked = buttonProps["aria-checked"];
    return (
      <IconButton
        {...buttonProps}
        color={isChecked ? "onPrimary" : "text"}
        key={buttonProps.label}
        style={{ width: innerWidth / columnCount }}
        variant={isChecked ? "primary" : "plain"}
      />
    );
  }

  return (
    <View style={styles.toolbar}>
      {hasOverflow && isExpanded && (
        <View style={[styles.row, styles.overflowRow]}>
          {buttons.slice(visibleCount).map(renderButton)}
        </View>
      )}
      <View style={styles.row}>
        {buttons.slice(0, visibleCount).map(renderButton)}
        {hasOverflow &&
          renderButton({
            label: "More tools",
            icon: isExpanded ? ChevronDown : Ellipsis,
            "aria-expanded": isExpanded,
            onPress: () => setIsExpanded(!isExpanded),
          })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: BORDER_WIDTH,
    overflow: "hidden",
  },
  row: { flexDirection: "row", justifyContent: "flex-end" },
  overflowRow: { borderBottomColor: colors.border, borderBottomWidth: BORDER_WIDTH },
}));
