import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";

import { useJsonExport } from "../../hooks/profile/useJsonExport";
import { useMarkdownExport } from "../../hooks/profile/useMarkdownExport";
import { ListGroup, ListRow } from "../ui";
import { ActionRow } from "./ActionRow";

const BUSY_MESSAGE = "Preparing your file…";

export function DataSection() {
  const jsonExport = useJsonExport();
  const markdownExport = useMarkdownExport();
  // A new export deletes the previous one's file.
  const isExporting = jsonExport.isExporting || markdownExport.isExporting;

  return (
    <ListGroup title="Your data">
      <ActionRow
        busyMessage={jsonExport.isExporting && BUSY_MESSAGE}
        hasChevron
        icon={Share}
        isDisabled={isExporting}
        label="Export JSON"
        onPress={jsonExport.exportJson}
      />
      <ActionRow
        busyMessage={markdownExport.isExporting && BUSY_MESSAGE}
        description="Export a zip that opens in Obsidian"
        hasChevron
        icon={FileText}
        isDisabled={isExporting}
        label="Notes as Markdown"
        onPress={markdownExport.exportMarkdown}
      />
      <ListRow
        description="A backup, Markdown notes or Loop habits"
        icon={Download}
        label="Import"
        onPress={() => router.navigate("/profile/import")}
      />
    </ListGroup>
  );
}
