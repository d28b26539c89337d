import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useEffectEvent, useRef } from "react";

import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showErrorToast, showToast } from "../../context/toast";
import { parseCaptureText } from "../../domain/captures/captureContent";
import { RuleError } from "../../domain/errors";
import { createCapture } from "../../storage/captures";
import { useAppStateChange } from "../common/useAppStateChange";
import { prepareImageCapture } from "./useImageCapture";

async function saveShare({ type, value }, { database, images, mediaStore }) {
  if (type !== "text" && type !== "image") {
    throw new RuleError(
      `type must be text or image, got ${type}`,
      "Only text, links and photos can be shared to Heartwood.",
    );
  }
  const fields =
    type === "text"
      ? parseCaptureText(value)
      : await prepareImageCapture(value, { images, mediaStore });
  await database.write((transaction) => createCapture(transaction, fields));
}

/** Saves one share at a time, since a decoded photo takes tens of megabytes, and reports the result. */
async function saveShares(shares, dependencies) {
  const errors = [];
  for (const share of shares) {
    await saveShare(share, dependencies).catch((error) => errors.push(error));
  }

  const savedCount = shares.length - errors.length;
  if (errors.length === 0) showToast({ message: "Saved to Inbox" });
  else if (savedCount > 0)
    showToast({ message: `Saved ${savedCount} of ${shares.length} to Inbox` });
  else showToast({ message: errors[0].userMessage ?? "Couldn't save that. Share it again." });
}

/** Turns what other apps share into captures. A share made while signed out waits for sign-in. */
export function useIncomingShares() {
  const { database, mediaStore } = useAccount();
  const { images, incomingShares } = useServices();
  const lastImportRef = useRef(null);

  async function importShares() {
    const shares = incomingShares.listShares();
    if (shares.length === 0) return;
    await saveShares(shares, { database, images, mediaStore });
    // A share that arrived meanwhile has replaced these, and has queued its own import.
    if (isEqual(incomingShares.listShares(), shares)) incomingShares.clearShares();
  }

  /** One share fires several triggers, so imports run in sequence and the later ones find nothing. */
  function queueImport() {
    lastImportRef.current = Promise.resolve(lastImportRef.current)
      .then(importShares)
      .catch(showErrorToast);
  }

  const handleShare = useEffectEvent(queueImport);
  const importPickedImage = useEffectEvent(async () => {
    const image = await images.recoverPickedImage();
    if (!image) return;
    await saveShares([{ type: "image", value: image.uri }], { database, images, mediaStore });
  });

  useEffect(() => {
    handleShare();
    importPickedImage().catch(showErrorToast);
    return incomingShares.subscribe(() => handleShare());
  }, [incomingShares]);
  useAppStateChange({ onForeground: queueImport });
}
