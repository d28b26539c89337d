import { useState } from "react";

import { INVALID_LINK_MESSAGE, SAVE_FAILED_MESSAGE } from "../../constants/messages";
import { useServices } from "../../context/services";
import { openSheet } from "../../context/sheets";
import { parseCaptureText } from "../../domain/captures/captureContent";
import { createCaptureFromDraft } from "../../storage/captures";
import { useDatabaseMutation } from "../common/useDatabaseMutation";
import { useSingleFlight } from "../common/useSingleFlight";
import { useCaptureDraftStore } from "./captureDraft";
import { useImageCapture } from "./useImageCapture";

/** The draft and the ways to capture. `onCaptured` runs after a capture of any kind is saved. */
export function useCaptureComposer({ onCaptured }) {
  const { haptics } = useServices();
  const { text, isLink } = useCaptureDraftStore();
  const [error, setError] = useState(null);
  const runCreate = useDatabaseMutation(createCaptureFromDraft);
  const { captureFromGallery } = useImageCapture({ onCaptured });

  function changeDraft(changes) {
    setError(null);
    useCaptureDraftStore.setState(changes);
  }

  async function saveDraft() {
    const submittedText = useCaptureDraftStore.getState().text;
    const fields = parseCaptureText(submittedText, { expectsLink: isLink });
    if (isLink && fields.kind !== "link") {
      setError(INVALID_LINK_MESSAGE);
      return;
    }
    try {
      await runCreate(fields);
    } catch (saveError) {
      setError(saveError.userMessage ?? SAVE_FAILED_MESSAGE);
      return;
    }
    // Characters typed during the save start the next capture.
    const remainingText = useCaptureDraftStore.getState().text.replace(submittedText, "");
    changeDraft({ text: remainingText, isLink: false });
    haptics.playSuccess();
    onCaptured();
  }

  return {
    text,
    isLink,
    error,
    changeText: (nextText) => changeDraft({ text: nextText }),
    toggleLinkMode: () => changeDraft({ isLink: !isLink }),
    submitDraft: useSingleFlight(saveDraft),
    openCamera: () => openSheet("camera", { onCaptured }),
    openRecorder: () => openSheet("recorder", { onCaptured }),
    captureFromGallery,
  };
}
