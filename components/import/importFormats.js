import Archive from "lucide-react-native/icons/archive";
import FileText from "lucide-react-native/icons/file-text";
import Repeat from "lucide-react-native/icons/repeat";

export const IMPORT_FORMATS = {
  markdown: {
    icon: FileText,
    label: "Markdown notes",
    description: "One .md file, or a zipped Obsidian vault",
    destination: { label: "Open Notes", url: "/notes" },
  },
  loop: {
    icon: Repeat,
    label: "Loop Habit Tracker",
    description: "The zip from Settings › Export as CSV",
    destination: { label: "Open Habits", url: "/habits" },
  },
  backup: {
    icon: Archive,
    label: "Heartwood backup",
    description: "The file from Export JSON, of any account",
    destination: { label: "Open the Forest", url: "/" },
  },
};
