import { useEffect } from "react";

import { useAccount } from "../../context/account";
import { getMediaFileTable } from "../../storage/mediaFiles";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

/** `uri` is null until the file is on this device. `mediaPath` may be null. */
export function useMediaFile(mediaPath) {
  const { mediaQueue, mediaStore } = useAccount();
  const { data: uri, isLoading } = useDatabaseQuery({
    queryKey: ["mediaFile", mediaPath],
    tables: [getMediaFileTable(mediaPath)],
    read: () => mediaStore.findFileUri(mediaPath),
    enabled: Boolean(mediaPath),
  });

  const isMissing = uri === null;
  useEffect(() => {
    if (!isMissing) return;
    mediaQueue
      .requestDownload(mediaPath)
      .catch((error) => console.info(`Queueing ${mediaPath} failed:`, error.message));
  }, [isMissing, mediaPath, mediaQueue]);

  return { uri: uri ?? null, isLoading };
}
