import { useConversionQueue } from "../../hooks/captures/useConversionQueue";
import { ConversionFormSheet } from "./ConversionFormSheet";

/** The Sort Wizard, for each of `captureIds` in turn. */
export function ConversionSheet({ captureIds, startIndex, onConverted }) {
  const queue = useConversionQueue(captureIds, startIndex);
  return queue.capture && <ConversionFormSheet onConverted={onConverted} queue={queue} />;
}
