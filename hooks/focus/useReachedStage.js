import { useEffect, useState } from "react";

import { motion } from "../../design";

/** Returns, for a short time, the stage that new points have brought `project` to. */
export function useReachedStage({ stage, growthScore }) {
  const [previous, setPrevious] = useState({ stage, growthScore });
  const [reachedStage, setReachedStage] = useState(null);

  if (growthScore !== previous.growthScore) {
    setPrevious({ stage, growthScore });
    setReachedStage(growthScore > previous.growthScore && stage !== previous.stage ? stage : null);
  }
  useEffect(() => {
    if (!reachedStage) return undefined;
    const timeoutId = setTimeout(() => setReachedStage(null), motion.durationMs.celebration);
    return () => clearTimeout(timeoutId);
  }, [reachedStage]);

  return reachedStage;
}
