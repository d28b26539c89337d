import Link from "lucide-react-native/icons/link";
import Type from "lucide-react-native/icons/type";

import { IconButton } from "../ui";

/** Switches the draft between text and a link. */
export function LinkModeButton({ isLink, ...buttonProps }) {
  return (
    <IconButton
      {...buttonProps}
      color="text"
      icon={isLink ? Type : Link}
      label={isLink ? "Capture text" : "Capture a link"}
    />
  );
}
