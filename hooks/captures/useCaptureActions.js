import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Split from "lucide-react-native/icons/split";
import Trash2 from "lucide-react-native/icons/trash-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useMemo } from "react";

import { useAccount } from "../../context/account";
import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import { openMenu, openSheet } from "../../context/sheets";
import { showErrorToast, showToast } from "../../context/toast";
import { getCaptureBody, getCaptureTitle } from "../../domain/captures/captureText";
import { getMediaMimeType } from "../../domain/media";
import { deleteCapture, reopenCapture } from "../../storage/captures";
import { buildRemindAction, openItem } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";

function openConversion(capture, onConverted) {
  openSheet("conversion", { captureIds: [capture.id], onConverted });
}

function openEditForm(capture) {
  openSheet("captureForm", { capture });
}

async function shareContent(capture, { mediaStore, sharing }) {
  if (!capture.mediaPath) return sharing.shareText(getCaptureBody(capture));
  const uri = await mediaStore.findFileUri(capture.mediaPath);
  if (!uri) return showToast({ message: "It hasn't reached this phone yet." });
  return sharing.shareFile(uri, { mimeType: getMediaMimeType(capture.mediaPath) });
}

/** A target shows its photo or recording through the capture, so deleting that one asks first. */
function confirmDeletion({ mediaPath, targetTitle }) {
  if (!mediaPath || !targetTitle) return true;
  return requestConfirmation({
    title: "Delete this capture?",
    message: `“${targetTitle}” will no longer show it as its source.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
}

/** The actions on a capture, wherever it is shown. The result is stable, so rows can be memoized. */
export function useCaptureActions() {
  const { mediaStore } = useAccount();
  const { sharing } = useServices();
  const runDelete = useDatabaseAction(deleteCapture, { undoMessage: "Capture deleted" });
  const runReopen = useDatabaseAction(reopenCapture, { undoMessage: "Back in your inbox" });

  return useMemo(() => {
    function shareCapture(capture) {
      return shareContent(capture, { mediaStore, sharing }).catch(showErrorToast);
    }

    async function requestDeletion(capture, onDelete) {
      if (!(await confirmDeletion(capture))) return;
      onDelete?.();
      await runDelete(capture.id);
    }

    /** `onRemove` runs when the capture is sorted or deleted. */
    function openCaptureMenu(capture, onRemove) {
      const title = getCaptureTitle(capture);
      openMenu({
        title,
        actions: [
          capture.status === "open"
            ? { label: "Sort", icon: Split, onPress: () => openConversion(capture, onRemove) }
            : { label: "Back to inbox", icon: Undo2, onPress: () => runReopen(capture.id) },
          { label: "Edit", icon: Pencil, onPress: () => openEditForm(capture) },
          buildRemindAction({ type: "capture", id: capture.id, title }),
          { label: "Share", icon: Share, onPress: () => shareCapture(capture) },
          {
            label: "Delete",
            icon: Trash2,
            isDestructive: true,
            onPress: () => requestDeletion(capture, onRemove),
          },
        ],
      });
    }

    return {
      openCapture: (capture) => openItem({ type: "capture", id: capture.id }),
      openTarget: (capture) => openItem({ type: capture.sortedToType, id: capture.sortedToId }),
      openConversion,
      openEditForm,
      openMenu: openCaptureMenu,
      reopenCapture: (capture) => runReopen(capture.id),
      shareCapture,
    };
  }, [mediaStore, runDelete, runReopen, sharing]);
}
