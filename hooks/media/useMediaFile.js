import { useAccount } from "../../context/account";
import { getMediaFileTable } from "../../storage/mediaFiles";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

/** `uri` is null until the file is on this device. `mediaPath` may be null. */
export function useMediaFile(mediaPath) {
  const { mediaStore } = useAccount();
  const { data: uri = null, isLoading } = useDatabaseQuery({
    queryKey: ["mediaFile", mediaPath],
    tables: [getMediaFileTable(mediaPath)],
    read: () => mediaStore.findFileUri(mediaPath),
    enabled: Boolean(mediaPath),
  });
  return { uri, isLoading };
}
