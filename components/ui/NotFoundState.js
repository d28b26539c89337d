import { NOT_FOUND_MESSAGE } from "../../constants/messages";
import { navigateBack } from "../../hooks/common/navigation";
import { EmptyState } from "./EmptyState";
import { ScreenScrollView } from "./ScreenScrollView";
import { StumpIllustration } from "./StumpIllustration";

export function NotFoundState() {
  return (
    <ScreenScrollView>
      <EmptyState
        action={{ label: "Go back", onPress: navigateBack }}
        illustration={<StumpIllustration />}
        message="It may have been deleted on another device."
        title={NOT_FOUND_MESSAGE}
      />
    </ScreenScrollView>
  );
}
