import { CAPTURE_KIND_LABELS } from "../../domain/captures/captureText";
import { Sheet } from "../ui";
import { CaptureContent } from "./CaptureContent";

/** Shows a whole capture without leaving the form or editor beneath. */
export function CaptureSheet({ capture }) {
  return (
    <Sheet title={CAPTURE_KIND_LABELS[capture.kind]}>
      <CaptureContent capture={capture} />
    </Sheet>
  );
}
