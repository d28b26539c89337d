import { useCallback, useState } from "react";

/** The number of rows that a list shows, which grows by `pageSize` at a time. */
export function usePageLimit(pageSize, initialLimit = pageSize) {
  const [limit, setLimit] = useState(initialLimit);
  return {
    limit,
    raiseLimit: () => setLimit(limit + pageSize),
    resetLimit: useCallback(() => setLimit(initialLimit), [initialLimit]),
  };
}
