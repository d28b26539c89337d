import { Stack } from "expo-router";

import { renderInErrorBoundary, RootProviders } from "../components/shell";
import { LoadFailedState, Screen } from "../components/ui";
import { useDeepLinks } from "../hooks/account/useDeepLinks";
import { useLaunchController } from "../hooks/account/useLaunchController";

export default function RootLayout() {
  const { isReady, hasFailed, isSignedIn, retryLaunch } = useLaunchController();
  useDeepLinks();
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
