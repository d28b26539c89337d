import Calendar from "lucide-react-native/icons/calendar";

import { ListRow } from "../ui";

/** Shows the due date and any typed repeat that `draft` would get. `typedDue` comes from `useTypedDueDate`. */
export function TypedDueRow({ draft, typedDue }) {
  const hasDate = typedDue.containsDate(draft.title);
  return (
    <ListRow
      color={hasDate && typedDue.isEnabled ? "growth" : "text"}
      description={
        hasDate ? typedDue.formatRepeat(draft.title) : "Type a day or a time to change it"
      }
      icon={Calendar}
      label={typedDue.formatDue(typedDue.applyDate(draft))}
      action={
        hasDate && {
          color: "textSecondary",
          label: typedDue.isEnabled ? "Keep as text" : "Use typed date",
          onPress: () => typedDue.setIsEnabled(!typedDue.isEnabled),
        }
      }
    />
  );
}
