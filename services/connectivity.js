import { addEventListener, configure } from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

export function createConnectivity(apiUrl) {
  // By default NetInfo polls Google on iOS. `configure` drops listeners, so it must come first.
  configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  const store = createStore(() => true);
  addEventListener(({ isConnected, isInternetReachable }) => {
    store.setState(isConnected !== false && isInternetReachable !== false);
  });
  return { isOnline: store.getState, subscribe: store.subscribe };
}
