import { router } from "expo-router";
import { ErrorBoundary } from "react-error-boundary";

import { LoadFailedState, NavigationHeader, Screen } from "../ui";

function renderFallback({ resetErrorBoundary }) {
  return (
    <Screen header={router.canGoBack() && <NavigationHeader />}>
      <LoadFailedState onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a render error replaces only the screen that threw it. */
export function renderInErrorBoundary({ children }) {
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
