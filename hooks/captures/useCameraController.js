import { useState } from "react";

import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { useImageCapture } from "./useImageCapture";
import { usePermissionRequest } from "./usePermissionRequest";

export function useCameraController({ onCaptured }) {
  const { camera } = useServices();
  const closeSheet = useCloseSheet();
  const isGranted = usePermissionRequest(camera);
  const [previewStatus, setPreviewStatus] = useState("starting");
  const [facing, setFacing] = useState("back");
  const imageCapture = useImageCapture({
    onCaptured() {
      closeSheet();
      onCaptured();
    },
  });

  return {
    ...imageCapture,
    facing,
    isDenied: isGranted === false,
    hasFailed: previewStatus === "failed",
    hasPreview: isGranted === true && previewStatus !== "failed",
    isReady: previewStatus === "ready",
    // expo-camera can report that it is ready after it has failed.
    markReady: () => setPreviewStatus((status) => (status === "failed" ? status : "ready")),
    markFailed: () => setPreviewStatus("failed"),
    toggleFacing: () => setFacing(facing === "back" ? "front" : "back"),
  };
}
