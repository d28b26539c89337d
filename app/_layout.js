import { Stack } from "expo-router";

import { renderInErrorBoundary, RootProviders } from "../components/shell";
import { LoadFailedState, Screen } from "../components/ui";
import { useDeepLinks } from "../hooks/account/useDeepLinks";
import { useLaunchController } from "../hooks/account/useLaunchController";

/** It renders on every navigation, so it is a sibling of the navigator and not its parent. */
function DeepLinkEffects() {
  useDeepLinks();
  return null;
}

function RootNavigator() {
  const { isReady, hasFailed, isSignedIn, retryLaunch } = useLaunchController();
  if (!isReady) return null;

  return (
    <RootProviders>
      {hasFailed ? (
        <Screen>
          <LoadFailedState onRetry={retryLaunch} />
        </Screen>
      ) : (
        <Stack
          screenLayout={renderInErrorBoundary}
          screenOptions={{ headerShown: false, animation: "fade" }}
        >
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      )}
    </RootProviders>
  );
}

export default function RootLayout() {
  return (
    <>
      <RootNavigator />
      <DeepLinkEffects />
    </>
  );
}
