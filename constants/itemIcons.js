import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Droplets from "lucide-react-native/icons/droplets";
import Inbox from "lucide-react-native/icons/inbox";
import Leaf from "lucide-react-native/icons/leaf";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Trees from "lucide-react-native/icons/trees";

/** The icon of each key of `ITEM_TYPES`. */
export const ITEM_ICONS = {
  note: NotebookText,
  project: Trees,
  task: Leaf,
  capture: Inbox,
  habit: Droplets,
  reminder: Bell,
  calendarBlock: CalendarDays,
};
