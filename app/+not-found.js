import {
  GateIllustration,
  NavigationHeader,
  Screen,
  ScreenScrollView,
  StateMessage,
} from "../components/ui";
import { navigateBack } from "../hooks/common/navigation";

export default function NotFoundScreen() {
  return (
    <Screen header={<NavigationHeader />}>
      <ScreenScrollView>
        <StateMessage
          action={{ label: "Go back", onPress: navigateBack }}
          illustration={<GateIllustration />}
          title="That link leads nowhere."
        />
      </ScreenScrollView>
    </Screen>
  );
}
