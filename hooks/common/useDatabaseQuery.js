import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAccount } from "../../context/account";

/**
 * Runs `read(reader)`, and again after each commit that changes one of `tables`. A covered screen
 * reads again only once it is shown. `read` returns null, never undefined, for a missing record.
 */
export function useDatabaseQuery({ queryKey, tables, read, enabled = true, ...queryOptions }) {
  const { database } = useAccount();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const query = useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { tables },
    // Unlike `useIsFocused`, a function does not render the screen again when it is covered.
    enabled: ({ state }) => enabled && (state.status === "pending" || navigation.isFocused()),
    ...queryOptions,
  });

  const refetchIfStale = useEffectEvent(() => {
    const { isInvalidated, status } = queryClient.getQueryState(queryKey);
    if (enabled && (isInvalidated || status !== "success")) query.refetch({ cancelRefetch: false });
  });
  useEffect(() => navigation.addListener("focus", () => refetchIfStale()), [navigation]);

  return query;
}
