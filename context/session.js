import { createContext, use } from "react";
import { useStore } from "zustand";

export const SessionManagerContext = createContext(null);

export function useSessionManager() {
  return use(SessionManagerContext);
}

export function useSessionState() {
  return useStore(useSessionManager().stateStore);
}
