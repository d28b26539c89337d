import { ImageViewer } from "../media/ImageViewer";
import { CameraSheet } from "./CameraSheet";
import { CaptureFormSheet } from "./CaptureFormSheet";
import { CaptureSheet } from "./CaptureSheet";
import { ConversionSheet } from "./ConversionSheet";
import { RecorderSheet } from "./RecorderSheet";

export const CAPTURE_SHEETS = {
  camera: CameraSheet,
  capture: CaptureSheet,
  captureForm: CaptureFormSheet,
  conversion: ConversionSheet,
  imageViewer: ImageViewer,
  recorder: RecorderSheet,
};
