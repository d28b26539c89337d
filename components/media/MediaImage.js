import { Image } from "expo-image";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { motion, radius, spacing } from "../../design";
import { useMediaFile } from "../../hooks/media/useMediaFile";
import { Icon, Text } from "../ui";

const PLACEHOLDER_MESSAGE = "This photo hasn't reached this phone yet.";

/**
 * The photo at `mediaPath`, or a placeholder until it is downloaded. `style` sets the size, and
 * `isThumbnail` omits the placeholder's text. Other props go to expo-image.
 */
export function MediaImage({ mediaPath, label = "Photo", isThumbnail, style, ...imageProps }) {
  const styles = useStyles();
  const { uri, isLoading } = useMediaFile(mediaPath);

  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          accessibilityLabel={label}
          accessible
          recyclingKey={mediaPath}
          source={{ uri }}
          style={styles.image}
          transition={motion.durationMs.fast}
          {...imageProps}
        />
      )}
      {!uri && !isLoading && (
        <View accessible aria-label={PLACEHOLDER_MESSAGE} role="img" style={styles.placeholder}>
          <Icon color="textMuted" icon={CloudDownload} size={isThumbnail ? 20 : 28} />
          {!isThumbnail && (
            <Text align="center" color="textMuted" variant="supporting">
              {PLACEHOLDER_MESSAGE}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.raised, borderRadius: radius.md, overflow: "hidden" },
  image: { flex: 1 },
  placeholder: {
    alignItems: "center",
    flex: 1,
    gap: spacing.sm,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
  },
}));
