import { useCallback } from "react";

import { getDeviceState, getDeviceStateTable, setDeviceState } from "../../storage/deviceState";
import { useDatabaseAction } from "./useDatabaseMutation";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** Reads and writes one device-local value, such as a preference or a draft. */
export function useDeviceState(key, defaultValue = null) {
  const query = useDatabaseQuery({
    queryKey: ["deviceState", key],
    tables: [getDeviceStateTable(key)],
    read: (reader) => getDeviceState(reader, key),
  });
  const writeValue = useCallback(
    (transaction, value) => setDeviceState(transaction, key, value),
    [key],
  );
  const setValue = useDatabaseAction(writeValue);
  return { value: query.data ?? defaultValue, setValue };
}
