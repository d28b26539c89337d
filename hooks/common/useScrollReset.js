import { useEffect, useRef } from "react";

/** Returns a ref for a list, which scrolls to its top whenever `filterKey` changes. */
export function useScrollReset(filterKey) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);
  return listRef;
}
