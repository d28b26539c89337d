import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bold from "lucide-react-native/icons/bold";
import Brackets from "lucide-react-native/icons/brackets";
import Code from "lucide-react-native/icons/code";
import Heading from "lucide-react-native/icons/heading";
import ImageIcon from "lucide-react-native/icons/image";
import Italic from "lucide-react-native/icons/italic";
import ListChecks from "lucide-react-native/icons/list-checks";
import Quote from "lucide-react-native/icons/quote";
import Trash2 from "lucide-react-native/icons/trash-2";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createThemedStyles } from "../../context/theme";
import { radius } from "../../design";
import { IconButton } from "../ui";

const BUTTON_PROPS = { color: "text", variant: "plain" };
const TYPE_BUTTONS = [
  { type: "heading", label: "Heading", icon: Heading },
  { type: "checklist", label: "Checklist", icon: ListChecks },
  { type: "quote", label: "Quote", icon: Quote },
];
const MARKER_BUTTONS = [
  { marker: "**", label: "Bold", icon: Bold },
  // Markdown ignores an underscore inside a word, and so anywhere in a Chinese sentence.
  { marker: "*", label: "Italic", icon: Italic },
  { marker: "`", label: "Code", icon: Code },
];

function selectActiveBlockState({ blocks, activeBlockId }) {
  const index = blocks.findIndex((block) => block.id === activeBlockId);
  return {
    activeType: blocks[index]?.type,
    isFirst: index === 0,
    isLast: index === blocks.length - 1,
  };
}

export function EditorToolbar({ editor, onAddImage }) {
  const styles = useStyles();
  const { activeType, isFirst, isLast } = useStore(
    editor.store,
    useShallow(selectActiveBlockState),
  );

  return (
    <View style={styles.toolbar}>
      <ScrollView horizontal keyboardShouldPersistTaps="always" persistentScrollbar>
        <IconButton
          {...BUTTON_PROPS}
          icon={Brackets}
          label="Link to a note"
          onPress={editor.startLink}
        />
        {TYPE_BUTTONS.map(({ type, label, icon }) => (
          <IconButton
            {...(type === activeType ? { variant: "primary" } : BUTTON_PROPS)}
            aria-checked={type === activeType}
            icon={icon}
            isDisabled={activeType === "image"}
            key={type}
            label={label}
            onPress={() => editor.toggleType(type)}
            role="switch"
          />
        ))}
        <IconButton {...BUTTON_PROPS} icon={ImageIcon} label="Add an image" onPress={onAddImage} />
        {MARKER_BUTTONS.map(({ marker, label, icon }) => (
          <IconButton
            {...BUTTON_PROPS}
            icon={icon}
            key={marker}
            label={label}
            onPress={() => editor.toggleMarker(marker)}
          />
        ))}
      </ScrollView>
      <View style={styles.blockButtons}>
        <IconButton
          {...BUTTON_PROPS}
          icon={ArrowUp}
          isDisabled={isFirst}
          label="Move up"
          onPress={() => editor.moveBlock(-1)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon={ArrowDown}
          isDisabled={isLast}
          label="Move down"
          onPress={() => editor.moveBlock(1)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon={Trash2}
          label="Delete block"
          onPress={editor.deleteBlock}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    flexDirection: "row",
    overflow: "hidden",
  },
  blockButtons: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    flexDirection: "row",
  },
}));
