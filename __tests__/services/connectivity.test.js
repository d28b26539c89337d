import { addEventListener, configure } from "@react-native-community/netinfo";

import { createConnectivity } from "../../services/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test("reachability is checked against the app's own server", () => {
  createConnectivity("https://api.example.com");

  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://api.example.com/health",
      useNativeReachability: false,
    }),
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  "isConnected %s with isInternetReachable %s gives isOnline %s",
  (isConnected, isInternetReachable, expected) => {
    const connectivity = createConnectivity("https://api.example.com");
    const [listener] = addEventListener.mock.lastCall;

    listener({ isConnected, isInternetReachable });

    expect(connectivity.isOnline()).toBe(expected);
  },
);
