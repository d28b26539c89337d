import { clamp } from "es-toolkit/math/clamp";
import { useEffect, useRef, useState } from "react";

import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { useMediaFile } from "../media/useMediaFile";

const STOPPED_STATE = { isPlaying: false, positionSec: 0 };

/** Plays an audio capture. The native player is created on the first play, so a row costs none. */
export function useAudioPlayback(capture) {
  const { audio } = useServices();
  const { uri, isLoading } = useMediaFile(capture.mediaPath);
  const [{ isPlaying, positionSec }, setState] = useState(STOPPED_STATE);
  const playerRef = useRef(null);
  const durationSec = capture.durationSec ?? 0;

  useEffect(() => () => playerRef.current?.releasePlayer(), []);

  function stopPlayback() {
    playerRef.current?.releasePlayer();
    playerRef.current = null;
    setState(STOPPED_STATE);
  }

  function reportFailure() {
    stopPlayback();
    showToast({ message: "That recording can't be played." });
  }

  function handleStatus(status) {
    if (status.hasFailed) reportFailure();
    else if (status.hasFinished) stopPlayback();
    else setState(status);
  }

  function togglePlayback() {
    playerRef.current ??= audio.createPlayer(uri, handleStatus);
    setState({ isPlaying: !isPlaying, positionSec });
    if (isPlaying) return playerRef.current.pausePlayback();
    return playerRef.current.playFrom(positionSec).catch(reportFailure);
  }

  function seekTo(targetSec) {
    const clampedSec = clamp(targetSec, 0, durationSec);
    setState({ isPlaying, positionSec: clampedSec });
    playerRef.current?.seekTo(clampedSec).catch(reportFailure);
  }

  return {
    isPlaying,
    positionSec,
    durationSec,
    progress: durationSec > 0 ? positionSec / durationSec : 0,
    canPlay: Boolean(uri),
    isFileMissing: !uri && !isLoading,
    togglePlayback,
    seekTo,
  };
}
