import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAppStateChange } from "./useAppStateChange";

/**
 * Calls `getPermission()`, which shows no prompt, on mount and on foreground. `permission` is
 * undefined until it has been read. `setPermission` gives a prompt's answer to every reader of `name`.
 */
export function usePermissionQuery(name, getPermission) {
  const queryClient = useQueryClient();
  const queryKey = ["permission", name];
  const query = useQuery({ queryKey, queryFn: getPermission, staleTime: 0 });
  useAppStateChange({ onForeground: query.refetch });

  return {
    permission: query.data,
    setPermission: (permission) => queryClient.setQueryData(queryKey, permission),
  };
}
