import Timer from "lucide-react-native/icons/timer";

import { openFocus } from "../../hooks/focus/focusActions";
import { IconButton } from "../ui";

export function FocusButton() {
  return <IconButton icon={Timer} label="Focus" onPress={openFocus} />;
}
