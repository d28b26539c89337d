import { ExpoRoot } from "expo-router";

import { ServicesContext } from "./context/services";
import { SessionManagerContext } from "./context/session";

const routeContext = require.context("./app", true, /\.js$/);

export function App({ services, sessionManager }) {
  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <ExpoRoot context={routeContext} />
      </SessionManagerContext>
    </ServicesContext>
  );
}
