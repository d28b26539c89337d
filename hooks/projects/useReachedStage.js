import { useEffect, useState } from "react";

import { motion } from "../../design";

const STAGE_ORDER = ["seed", "sapling", "tree", "harvested"];

/** Returns `stage` for a short time after it has advanced, and null otherwise. */
export function useReachedStage(stage) {
  const [previousStage, setPreviousStage] = useState(stage);
  const [reachedStage, setReachedStage] = useState(null);

  if (stage !== previousStage) {
    const hasAdvanced = STAGE_ORDER.indexOf(stage) > STAGE_ORDER.indexOf(previousStage);
    setPreviousStage(stage);
    setReachedStage(hasAdvanced ? stage : null);
  }
  useEffect(() => {
    if (!reachedStage) return undefined;
    const timeoutId = setTimeout(() => setReachedStage(null), motion.durationMs.celebration);
    return () => clearTimeout(timeoutId);
  }, [reachedStage]);

  return reachedStage;
}
