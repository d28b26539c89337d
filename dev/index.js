import "@expo/metro-runtime";
import "react-native-get-random-values";

import { registerRootComponent } from "expo";

import { App } from "../App";
import { ThemeNameProvider } from "../context/theme";
import { runBackgroundSync } from "../sync/backgroundSync";
import { createSessionManager } from "../sync/sessionManager";
import { createDevServices } from "./createDevServices";
import { enableDemoCoach } from "./demo/demoCoach";
import { AccountChooser } from "./signIn/AccountChooser";

const services = createDevServices();
const sessionManager = createSessionManager(services);
services.backgroundTask.registerTask(() => runBackgroundSync(sessionManager));
enableDemoCoach(sessionManager, services);

registerRootComponent(() => (
  <>
    <App services={services} sessionManager={sessionManager} />
    <ThemeNameProvider>
      <AccountChooser />
    </ThemeNameProvider>
  </>
));
