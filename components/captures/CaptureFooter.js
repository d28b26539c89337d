import Split from "lucide-react-native/icons/split";
import Undo2 from "lucide-react-native/icons/undo-2";

import { Button } from "../ui";

export function CaptureFooter({ capture, onConvert, onReopen }) {
  if (capture.status === "open") {
    return <Button icon={Split} label="Sort" onPress={onConvert} />;
  }
  return (
    <Button
      icon={Undo2}
      label="Back to inbox"
      onPress={() => onReopen(capture)}
      variant="secondary"
    />
  );
}
