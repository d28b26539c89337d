import { useMutation } from "@tanstack/react-query";

import { EXPORT_FAILED_MESSAGE } from "../../constants/messages";
import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { formatCount } from "../../domain/text";
import { writeMarkdownExport } from "../../storage/markdownExport";

export function useMarkdownExport() {
  const { exportFiles, sharing } = useServices();
  const { database, mediaStore } = useAccount();
  const { today } = useClock();

  async function shareNotes() {
    let counts;
    const uri = await exportFiles.writeFile(`heartwood-notes-${today}.zip`, async (appendChunk) => {
      counts = await writeMarkdownExport({ database, mediaStore, appendChunk });
    });
    if (counts.noteCount === 0) {
      showToast({ message: "You have no notes to export yet." });
      return;
    }
    await sharing.shareFile(uri, { mimeType: "application/zip" });
    if (counts.missingImageCount > 0) {
      const images = formatCount(counts.missingImageCount, "image");
      showToast({ message: `Exported without ${images} not yet on this phone.` });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareNotes,
    onError: () => showToast({ message: EXPORT_FAILED_MESSAGE }),
  });
  return { exportMarkdown: () => mutate(), isExporting: isPending };
}
