import Camera from "lucide-react-native/icons/camera";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Images from "lucide-react-native/icons/images";
import Mic from "lucide-react-native/icons/mic";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { Banner, Button, IconButton } from "../ui";
import { LinkModeButton } from "./LinkModeButton";

/** The capture screen's footer. `composer` is the result of `useCaptureComposer`. */
export function CaptureToolbar({ composer }) {
  return (
    <>
      {composer.error && <Banner icon={CircleAlert} message={composer.error} tone="danger" />}
      <View style={styles.row}>
        <LinkModeButton isLink={composer.isLink} onPress={composer.toggleLinkMode} />
        <IconButton icon={Camera} label="Capture a photo" onPress={composer.openCamera} />
        <IconButton
          icon={Images}
          label="Choose from gallery"
          onPress={composer.captureFromGallery}
        />
        <IconButton icon={Mic} label="Record a voice note" onPress={composer.openRecorder} />
        <Button label="Save" onPress={composer.submitDraft} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  saveButton: { flexGrow: 1, marginLeft: spacing.xs },
});
