import { startTransition, useEffect, useState } from "react";

/**
 * Returns false until the first frame of the caller, or of its latest `contentKey`, is painted.
 * What is out of view can wait for true, and then renders without blocking touches.
 */
export function useHasPainted(contentKey = "") {
  const [paintedKey, setPaintedKey] = useState(null);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setPaintedKey(contentKey)));
    return () => cancelAnimationFrame(frameId);
  }, [contentKey]);

  return paintedKey === contentKey;
}
