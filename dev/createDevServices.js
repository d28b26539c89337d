import Constants from "expo-constants";
import { Platform } from "react-native";

import { createDemoAiProvider } from "./demo/demoCoach";
import { createDevSignIn } from "./signIn/createDevSignIn";

const API_PORT = 8000;

// Each set of services is required only where it runs: native modules throw on import in a browser.
function createPlatformServices() {
  if (Platform.OS === "web") {
    const apiUrl = localStorage.getItem("apiUrl") ?? `http://127.0.0.1:${API_PORT}`;
    return require("./browser/createBrowserServices").createBrowserServices(apiUrl);
  }
  const metroHost = Constants.expoConfig.hostUri.split(":")[0];
  return require("../services/createDeviceServices").createDeviceServices(
    `http://${metroHost}:${API_PORT}`,
  );
}

export function createDevServices() {
  const services = createPlatformServices();
  return {
    ...services,
    aiProvider: createDemoAiProvider(services.aiProvider),
    googleSignIn: createDevSignIn(services.apiUrl),
  };
}
