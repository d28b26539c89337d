import CalendarCheck from "lucide-react-native/icons/calendar-check";

import { formatCount } from "../../domain/text";
import { useDayPlan } from "../../hooks/today/useDayPlan";
import { Button, Sheet, SheetQueryBoundary, StateMessage } from "../ui";
import { DayPlanPreview } from "./DayPlanPreview";
import { DayPlanSettings } from "./DayPlanSettings";
import { GardenRowIllustration } from "./GardenRowIllustration";

export function DayPlanSheet() {
  const controller = useDayPlan();
  const { plan, hasTasks } = controller;
  const blockCount = plan.todayBlocks.length + plan.tomorrowBlocks.length;
  const footer = hasTasks && (
    <Button
      icon={CalendarCheck}
      isDisabled={blockCount === 0}
      label={blockCount === 0 ? "Nothing to add" : `Add ${formatCount(blockCount, "block")}`}
      onPress={controller.commitPlan}
    />
  );

  return (
    <SheetQueryBoundary query={controller.inputsQuery}>
      {() => (
        <Sheet footer={footer} title="Plan my day">
          {hasTasks ? (
            <>
              <DayPlanPreview
                includesTomorrow={controller.includesTomorrow}
                onIncludeTomorrow={controller.setIncludesTomorrow}
                onToggleTask={controller.toggleTask}
                plan={plan}
              />
              <DayPlanSettings
                onChange={controller.changeSettings}
                settings={controller.settings}
              />
            </>
          ) : (
            <StateMessage
              illustration={<GardenRowIllustration />}
              message="Every leaf that's due has time in your calendar."
              title="Your day is planned"
            />
          )}
        </Sheet>
      )}
    </SheetQueryBoundary>
  );
}
