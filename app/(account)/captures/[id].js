import Ellipsis from "lucide-react-native/icons/ellipsis";

import { CaptureDetail, CaptureFooter } from "../../../components/captures";
import { IconButton, NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { CAPTURE_KIND_LABELS } from "../../../domain/captures/captureText";
import { useCaptureDetailController } from "../../../hooks/captures/useCaptureDetailController";

export default function CaptureDetailScreen() {
  const { captureQuery, capture, actions, openMenu, openConversion } = useCaptureDetailController();
  const menuButton = capture && (
    <IconButton icon={Ellipsis} label="Capture menu" onPress={openMenu} />
  );

  return (
    <Screen
      footer={
        capture && (
          <CaptureFooter
            capture={capture}
            onConvert={openConversion}
            onReopen={actions.reopenCapture}
          />
        )
      }
      header={<NavigationHeader action={menuButton} title={CAPTURE_KIND_LABELS[capture?.kind]} />}
    >
      <QueryBoundary query={captureQuery}>
        {() => <CaptureDetail actions={actions} capture={capture} />}
      </QueryBoundary>
    </Screen>
  );
}
