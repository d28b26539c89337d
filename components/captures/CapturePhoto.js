import { clamp } from "es-toolkit/math/clamp";
import { useState } from "react";

import { openSheet } from "../../context/sheets";
import { radius } from "../../design";
import { MediaImage } from "../media";
import { Touchable } from "../ui";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;

/** A photo at the full width, which opens the zoomable viewer. */
export function CapturePhoto({ mediaPath }) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  function fitImage({ source }) {
    setAspectRatio(clamp(source.width / source.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO));
  }

  return (
    <Touchable label="View the photo" onPress={() => openSheet("imageViewer", { mediaPath })}>
      <MediaImage
        contentFit="contain"
        mediaPath={mediaPath}
        onLoad={fitImage}
        style={{ aspectRatio, borderRadius: radius.lg }}
      />
    </Touchable>
  );
}
