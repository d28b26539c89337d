import { useQuery } from "@tanstack/react-query";

import { useServices } from "../../context/services";
import { useAppStateChange } from "../common/useAppStateChange";

/** Reads, without a prompt, whether `serviceName` ("camera" or "audio") has its permission. */
export function usePermissionQuery(serviceName) {
  const services = useServices();
  const query = useQuery({
    queryKey: ["permission", serviceName],
    queryFn: () => services[serviceName].hasPermission(),
    staleTime: 0,
  });
  useAppStateChange({ onForeground: query.refetch });
  return query;
}
