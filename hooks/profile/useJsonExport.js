import { useMutation } from "@tanstack/react-query";

import { EXPORT_FAILED_MESSAGE } from "../../constants/messages";
import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { writeJsonExport } from "../../storage/jsonExport";

export function useJsonExport() {
  const { apiUrl, exportFiles, sharing } = useServices();
  const { database } = useAccount();
  const { today } = useClock();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const uri = await exportFiles.writeFile(`heartwood-${today}.json`, (appendChunk) =>
        writeJsonExport({ database, apiUrl, appendChunk }),
      );
      await sharing.shareFile(uri, { mimeType: "application/json" });
    },
    onError: () => showToast({ message: EXPORT_FAILED_MESSAGE }),
  });
  return { exportJson: () => mutate(), isExporting: isPending };
}
