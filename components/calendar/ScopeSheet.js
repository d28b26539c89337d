import Calendar1 from "lucide-react-native/icons/calendar-1";
import Repeat from "lucide-react-native/icons/repeat";
import { useEffect } from "react";

import { useIsSheetClosing } from "../../context/sheets";
import { MenuSheet } from "../ui";

/** Asks which occurrences a change applies to. The first call of `onAnswer` has the scope, or null. */
export function ScopeSheet({ title, isDestructive, onAnswer }) {
  const isClosing = useIsSheetClosing();
  useEffect(() => {
    if (isClosing) onAnswer(null);
  }, [isClosing, onAnswer]);

  const actions = [
    { label: "Just this one", icon: Calendar1, isDestructive, onPress: () => onAnswer("single") },
    {
      label: "This and later ones",
      icon: Repeat,
      isDestructive,
      onPress: () => onAnswer("following"),
    },
  ];
  return <MenuSheet actions={actions} title={title} />;
}
