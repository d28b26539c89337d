import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Link from "lucide-react-native/icons/link";
import { StyleSheet } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatCaptureDate } from "../../domain/captures/captureText";
import { formatInstantTime } from "../../domain/dateFormat";
import { joinCaption } from "../../domain/text";
import { formatDisplayUrl } from "../../domain/urls";
import { openExternalUrl } from "../../hooks/common/navigation";
import { Card, Icon, Text } from "../ui";
import { AudioPlayer } from "./AudioPlayer";
import { CapturePhoto } from "./CapturePhoto";

/** Everything that a capture holds, as siblings for a parent that sets the gap. */
export function CaptureContent({ capture }) {
  const clock = useClock();
  const { kind, text, url, mediaPath } = capture;

  return (
    <>
      {kind === "image" && <CapturePhoto mediaPath={mediaPath} />}
      {kind === "audio" && <AudioPlayer capture={capture} />}
      {text ? (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
      {url ? (
        <Card
          label={`Open ${formatDisplayUrl(url)}`}
          onPress={() => openExternalUrl(url)}
          role="link"
          style={styles.link}
        >
          <Icon color="textSecondary" icon={Link} size={18} />
          <Text color="growth" style={styles.url}>
            {formatDisplayUrl(url)}
          </Text>
          <Icon color="textMuted" icon={ArrowUpRight} size={18} />
        </Card>
      ) : null}
      <Text color="textMuted" variant="label">
        {joinCaption([
          formatCaptureDate(capture, clock),
          formatInstantTime(capture.createdAt, clock),
        ])}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 18, lineHeight: 27 },
  link: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  url: { flex: 1 },
});
