import { ScreenScrollView } from "./ScreenScrollView";
import { StateMessage } from "./StateMessage";
import { StumpIllustration } from "./StumpIllustration";

export function LoadFailedState({ onRetry }) {
  return (
    <ScreenScrollView>
      <StateMessage
        action={{ label: "Try again", onPress: onRetry }}
        illustration={<StumpIllustration />}
        title="That didn't load."
      />
    </ScreenScrollView>
  );
}
