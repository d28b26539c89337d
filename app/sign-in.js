import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";

import { GoogleMark, SignInHero } from "../components/signIn";
import { Banner, Button, Screen, Text } from "../components/ui";
import { useSignInController } from "../hooks/account/useSignInController";

export default function SignInScreen() {
  const { isSigningIn, isOnline, hasFailed, message, signIn } = useSignInController();

  const footer = (
    <>
      {message && (
        <Banner
          icon={isOnline ? CircleAlert : CloudOff}
          message={message}
          tone={hasFailed ? "danger" : undefined}
        />
      )}
      <Button
        isLoading={isSigningIn}
        label="Continue with Google"
        leading={<GoogleMark />}
        onPress={signIn}
      />
      <Text align="center" color="textMuted" variant="caption">
        Sign in once. After that it all works offline.
      </Text>
    </>
  );
  return (
    <Screen footer={footer}>
      <SignInHero />
    </Screen>
  );
}
