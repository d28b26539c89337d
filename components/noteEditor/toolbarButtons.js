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

const TYPE_BUTTONS = [
  { type: "heading", label: "Heading", icon: Heading },
  { type: "checklist", label: "Checklist", icon: ListChecks },
  { type: "quote", label: "Quote", icon: Quote },
];
const MARKER_BUTTONS = [
  { marker: "**", label: "Bold", icon: Bold },
  // Markdown ignores an underscore inside a word, and so anywhere in a Chinese sentence.
  { marker: "*", label: "Italic", icon: Italic },
];

/** Returns the `IconButton` props of the editor's commands, the most used first. */
export function listToolbarButtons(editor, { activeType, isFirst, isLast }, onAddImage) {
  return [
    { label: "Link to a note", icon: Brackets, onPress: editor.startLink },
    ...TYPE_BUTTONS.map(({ type, label, icon }) => ({
      label,
      icon,
      role: "switch",
      "aria-checked": type === activeType,
      isDisabled: activeType === "image",
      onPress: () => editor.toggleType(type),
    })),
    ...MARKER_BUTTONS.map(({ marker, label, icon }) => ({
      label,
      icon,
      onPress: () => editor.toggleMarker(marker),
    })),
    { label: "Add an image", icon: ImageIcon, onPress: onAddImage },
    { label: "Code", icon: Code, onPress: () => editor.toggleMarker("`") },
    { label: "Move up", icon: ArrowUp, isDisabled: isFirst, onPress: () => editor.moveBlock(-1) },
    { label: "Move down", icon: ArrowDown, isDisabled: isLast, onPress: () => editor.moveBlock(1) },
    { label: "Delete block", icon: Trash2, onPress: editor.deleteBlock },
  ];
}
