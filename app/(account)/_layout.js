import { Stack } from "expo-router";

import { OverlayHost, renderInErrorBoundary } from "../../components/shell";
import { AccountProvider } from "../../context/account";
import { useSessionState } from "../../context/session";
import { useAccountEffects } from "../../hooks/account/useAccountEffects";

// A deep link opens its screen on top of the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

function AccountEffects() {
  useAccountEffects();
  return null;
}

export default function AccountLayout() {
  const { account } = useSessionState();
  if (!account) return null;

  return (
    <AccountProvider account={account} key={account.user.id}>
      <OverlayHost>
        <Stack screenLayout={renderInErrorBoundary} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </OverlayHost>
      <AccountEffects />
    </AccountProvider>
  );
}
