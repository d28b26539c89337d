import { useState } from "react";

/** The number of rows that a list shows, which grows by `pageSize` at a time. */
export function usePageLimit(pageSize) {
  const [limit, setLimit] = useState(pageSize);
  return {
    limit,
    raiseLimit: () => setLimit(limit + pageSize),
    resetLimit: () => setLimit(pageSize),
  };
}
