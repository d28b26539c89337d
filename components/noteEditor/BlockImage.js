import { useState } from "react";

import { createThemedStyles } from "../../context/theme";
import { radius } from "../../design";
import { MediaImage } from "../media/MediaImage";
import { Touchable } from "../ui";

const DEFAULT_ASPECT_RATIO = 4 / 3;

export function BlockImage({ block, isActive, onPress }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const label = block.text ? `Image, ${block.text}` : "Image";

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.frame, isActive && styles.activeFrame]}
    >
      <MediaImage
        label={label}
        mediaPath={block.mediaPath}
        onLoad={({ source }) =>
          setAspectRatio(source.width / source.height || DEFAULT_ASPECT_RATIO)
        }
        style={{ aspectRatio }}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    overflow: "hidden",
  },
  activeFrame: { borderColor: colors.growth },
}));
