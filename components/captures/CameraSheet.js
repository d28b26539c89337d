import Images from "lucide-react-native/icons/images";
import { useRef } from "react";
import { View } from "react-native";

import { useServices } from "../../context/services";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { useCameraController } from "../../hooks/captures/useCameraController";
import { FullScreenSheet } from "../media/FullScreenSheet";
import { Button, ScreenScrollView, StateMessage } from "../ui";
import { CameraControls } from "./CameraControls";
import { CameraIllustration } from "./CameraIllustration";

const FAILED_NOTICE = {
  title: "The camera didn't start",
  message: "Another app may be using it. You can still choose a photo you already have.",
};
const DENIED_NOTICE = {
  title: "The camera is off for Heartwood",
  message: "Allow it in settings to take photos here, or choose one you already have.",
};

export function CameraSheet({ onCaptured }) {
  const styles = useStyles();
  const { camera } = useServices();
  const controller = useCameraController({ onCaptured });
  const previewRef = useRef(null);

  if (controller.isDenied || controller.hasFailed) {
    const action = { label: "Open settings", onPress: camera.openSettings };
    const notice = controller.isDenied ? { ...DENIED_NOTICE, action } : FAILED_NOTICE;
    const galleryButton = (
      <Button
        icon={Images}
        label="Choose from gallery"
        onPress={controller.captureFromGallery}
        variant="secondary"
      />
    );
    return (
      <FullScreenSheet footer={galleryButton} title="Camera">
        <ScreenScrollView>
          <StateMessage
            {...notice}
            illustration={<CameraIllustration isDenied={controller.isDenied} />}
          />
        </ScreenScrollView>
      </FullScreenSheet>
    );
  }

  const controls = (
    <CameraControls
      isReady={controller.isReady}
      onOpenGallery={controller.captureFromGallery}
      onTakePhoto={() => controller.captureImage(previewRef.current.takePhoto)}
      onToggleFacing={controller.toggleFacing}
    />
  );
  return (
    <FullScreenSheet footer={controls} title="Camera">
      <View style={styles.frame}>
        {controller.hasPreview && (
          <camera.CameraPreview
            facing={controller.facing}
            onError={controller.markFailed}
            onReady={controller.markReady}
            ref={previewRef}
            style={styles.preview}
          />
        )}
      </View>
    </FullScreenSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    backgroundColor: colors.raised,
    borderRadius: radius.sheet,
    flex: 1,
    marginHorizontal: spacing.sm,
    overflow: "hidden",
  },
  preview: { flex: 1 },
}));
