import { useConversionQueue } from "../../hooks/captures/useConversionQueue";
import { ConversionFormSheet } from "./ConversionFormSheet";

/** The Sort Wizard, for each of `captureIds` in turn. */
export function ConversionSheet({ captureIds, onConverted }) {
  const queue = useConversionQueue(captureIds);
  return queue.capture && <ConversionFormSheet onConverted={onConverted} queue={queue} />;
}
