import { LOAD_FAILED_MESSAGE } from "../../constants/messages";
import { RainIllustration } from "./RainIllustration";
import { ScreenScrollView } from "./ScreenScrollView";
import { StateMessage } from "./StateMessage";

export function LoadFailedState({ onRetry }) {
  return (
    <ScreenScrollView>
      <StateMessage
        action={{ label: "Try again", onPress: onRetry }}
        illustration={<RainIllustration />}
        title={LOAD_FAILED_MESSAGE}
      />
    </ScreenScrollView>
  );
}
