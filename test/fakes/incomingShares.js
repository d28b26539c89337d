import { createStore } from "zustand/vanilla";

export function createFakeIncomingShares() {
  const store = createStore(() => ({ shares: [] }));
  return {
    listShares: () => store.getState().shares,
    clearShares: () => store.setState({ shares: [] }),
    subscribe: store.subscribe,
    receiveShares: (shares) => store.setState({ shares }),
  };
}
