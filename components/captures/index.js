export { CaptureDetail } from "./CaptureDetail";
export { CaptureFooter } from "./CaptureFooter";
export { CaptureList } from "./CaptureList";
export { CaptureToolbar } from "./CaptureToolbar";
export { DraftEditor } from "./DraftEditor";
export { InboxFilter } from "./InboxFilter";
export { QuickBar } from "./QuickBar";
export { SourceCapture } from "./SourceCapture";
