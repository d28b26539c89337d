import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { IconButton } from "./IconButton";
import { RowEllipsis } from "./rowIcons";

/** The button at the end of a row that opens the menu of the item named `itemName`. */
export function MenuButton({ itemName, onPress }) {
  return (
    <IconButton
      icon={RowEllipsis}
      label={`Menu for ${itemName}`}
      onPress={onPress}
      style={styles.button}
      variant="plain"
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
