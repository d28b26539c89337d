import { startTransition, useEffect, useState } from "react";

import { useIsFirstPull } from "../common/useIsFirstPull";

const PRELOAD_INTERVAL_MS = 500;

/** Counts up to `tabCount` after launch, so the tabs mount one at a time before their first visit. */
export function usePreloadedTabCount(tabCount) {
  const isFirstPull = useIsFirstPull();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (isFirstPull || count === tabCount) return undefined;
    const timeoutId = setTimeout(
      () => startTransition(() => setCount(count + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [count, isFirstPull, tabCount]);

  return count;
}
