import Images from "lucide-react-native/icons/images";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { IconButton, Touchable } from "../ui";

export function CameraControls({ isReady, onTakePhoto, onOpenGallery, onToggleFacing }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton icon={Images} label="Choose from gallery" onPress={onOpenGallery} />
      <Touchable isDisabled={!isReady} label="Take photo" onPress={onTakePhoto} style={styles.ring}>
        <View style={styles.shutter} />
      </Touchable>
      <IconButton
        icon={SwitchCamera}
        isDisabled={!isReady}
        label="Switch camera"
        onPress={onToggleFacing}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-around",
    paddingVertical: spacing.sm,
  },
  ring: {
    borderColor: colors.primary,
    borderRadius: radius.pill,
    borderWidth: 3,
    padding: spacing.xs,
  },
  shutter: { backgroundColor: colors.primary, borderRadius: radius.pill, height: 60, width: 60 },
}));
