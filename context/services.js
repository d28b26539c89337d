import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** Returns the services that the entry point handed in; see `services/createDeviceServices.js`. */
export function useServices() {
  return use(ServicesContext);
}
