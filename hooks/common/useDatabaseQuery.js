import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useAccount } from "../../context/account";

/**
 * Runs `read(reader)`, and again after each commit that changes one of `tables`. A covered screen
 * waits until it is shown. `read` returns null, never undefined, for a missing record.
 */
export function useDatabaseQuery({ queryKey, tables, read, ...queryOptions }) {
  const { database } = useAccount();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { tables },
    subscribed: isFocused,
    ...queryOptions,
  });
}
