import X from "lucide-react-native/icons/x";

import { CaptureToolbar, DraftEditor } from "../../components/captures";
import { NavigationHeader, Screen } from "../../components/ui";
import { showToast } from "../../context/toast";
import { useCaptureComposer } from "../../hooks/captures/useCaptureComposer";
import { navigateBack } from "../../hooks/common/navigation";

function closeWithConfirmation() {
  navigateBack();
  showToast({ message: "Saved to Inbox" });
}

export default function NewCaptureScreen() {
  const composer = useCaptureComposer({ onCaptured: closeWithConfirmation });
  return (
    <Screen
      footer={<CaptureToolbar composer={composer} />}
      header={<NavigationHeader backIcon={X} title="Capture" />}
    >
      <DraftEditor composer={composer} />
    </Screen>
  );
}
