import GripVertical from "lucide-react-native/icons/grip-vertical";
import { StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { IconButton } from "../ui";

const DRAG_DELAY_MS = 180;

/** A long press starts the drag. A tap, as a screen reader sends, opens the menu that also moves it. */
export function DragHandle({ itemName, onPress }) {
  const startDrag = useReorderableDrag();
  return (
    <IconButton
      delayLongPress={DRAG_DELAY_MS}
      icon={GripVertical}
      label={`Reorder ${itemName}`}
      onLongPress={startDrag}
      onPress={onPress}
      style={styles.handle}
      variant="plain"
    />
  );
}

const styles = StyleSheet.create({ handle: { marginLeft: -10 } });
