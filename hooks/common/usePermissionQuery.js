import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAppStateChange } from "./useAppStateChange";

function getQueryKey(name) {
  return ["permission", name];
}

/** Returns a stable function that gives a prompt's answer to every reader of the permission `name`. */
export function useSetPermission(name) {
  const queryClient = useQueryClient();
  return useCallback(
    (permission) => queryClient.setQueryData(getQueryKey(name), permission),
    [name, queryClient],
  );
}

/**
 * Calls `getPermission()`, which shows no prompt, on mount and on foreground. `permission` is
 * undefined until it has been read.
 */
export function usePermissionQuery(name, getPermission) {
  const query = useQuery({ queryKey: getQueryKey(name), queryFn: getPermission, staleTime: 0 });
  useAppStateChange({ onForeground: query.refetch });
  return { permission: query.data, setPermission: useSetPermission(name) };
}
