import CloudDownload from "lucide-react-native/icons/cloud-download";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";

import { layout, radius } from "../../design";
import { IconButton } from "../ui";

/** `playback` is the result of `useAudioPlayback`. */
export function PlayButton({ playback, size = layout.touchTarget }) {
  const playbackIcon = playback.isPlaying ? Pause : Play;
  return (
    <IconButton
      icon={playback.isFileMissing ? CloudDownload : playbackIcon}
      isDisabled={!playback.canPlay}
      label={playback.isPlaying ? "Pause" : "Play"}
      onPress={playback.togglePlayback}
      style={{ borderRadius: radius.pill, height: size, width: size }}
      variant="primary"
    />
  );
}
