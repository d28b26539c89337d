import Link from "lucide-react-native/icons/link";
import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import {
  CAPTURE_KIND_LABELS,
  formatCaptureDate,
  getCaptureTitle,
} from "../../domain/captures/captureText";
import { formatInstantTime } from "../../domain/dateFormat";
import { joinCaption } from "../../domain/text";
import { formatDisplayUrl } from "../../domain/urls";
import { MediaImage } from "../media";
import { Icon, Text, Touchable } from "../ui";
import { AudioPreview } from "./AudioPreview";

/** Returns what the title of `capture` leaves out: the link's host or the kind. */
function describeSource({ kind, text, url }) {
  if (kind === "text" || (kind !== "audio" && !text)) return null;
  return url ? formatDisplayUrl(url).split("/")[0] : CAPTURE_KIND_LABELS[kind];
}

/** A pressable summary of a capture that fills a row. It takes the props of `Touchable`. */
export function CapturePreview({ capture, showsDate = false, ...touchableProps }) {
  const styles = useStyles();
  const clock = useClock();
  const title = getCaptureTitle(capture);
  const details = joinCaption([
    describeSource(capture),
    showsDate && formatCaptureDate(capture, clock),
    formatInstantTime(capture.createdAt, clock),
  ]);
  const label = `${title}, ${details}`;

  if (capture.kind === "audio") {
    // The key ends the playback when a list reuses the row for another capture.
    return (
      <AudioPreview
        {...touchableProps}
        capture={capture}
        details={details}
        key={capture.id}
        label={label}
      />
    );
  }

  return (
    <Touchable {...touchableProps} label={label} style={styles.preview}>
      {capture.kind === "image" && (
        <MediaImage isThumbnail mediaPath={capture.mediaPath} style={styles.thumbnail} />
      )}
      {capture.kind === "link" && (
        <View style={styles.linkTile}>
          <Icon icon={Link} size={18} />
        </View>
      )}
      <View style={styles.texts}>
        <Text numberOfLines={2}>{title}</Text>
        <Text color="textMuted" numberOfLines={1} variant="caption">
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: 14,
  },
  thumbnail: { height: 56, width: 56 },
  linkTile: {
    alignItems: "center",
    backgroundColor: colors.raised,
    borderRadius: radius.md,
    height: layout.touchTarget,
    justifyContent: "center",
    width: layout.touchTarget,
  },
  texts: { flex: 1, gap: 3 },
}));
