// `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";

import { App } from "./App";
import { requireHttpsApiUrl } from "./constants/environment";
import { createDeviceServices } from "./services/createDeviceServices";
import { runBackgroundSync } from "./sync/backgroundSync";
import { createSessionManager } from "./sync/sessionManager";

const services = createDeviceServices(requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL));
const sessionManager = createSessionManager(services);
services.backgroundTask.registerTask(() => runBackgroundSync(sessionManager));

registerRootComponent(() => <App services={services} sessionManager={sessionManager} />);
