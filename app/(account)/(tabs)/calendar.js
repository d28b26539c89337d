import CalendarSearch from "lucide-react-native/icons/calendar-search";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";

import { CalendarToolbar, DayHeader, TimeGrid, WeekHeader } from "../../../components/calendar";
import { TabScreen } from "../../../components/shell";
import { IconButton, QueryBoundary } from "../../../components/ui";
import { useClock } from "../../../context/clock";
import { formatLocalDate, formatMinutes } from "../../../domain/dateFormat";
import { joinCaption } from "../../../domain/text";
import { useCalendarController } from "../../../hooks/calendar/useCalendarController";

export default function CalendarScreen() {
  const { today } = useClock();
  const controller = useCalendarController();
  const { days, plannedMinutes, selectedDate } = controller;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const year = formatLocalDate(selectedDate, "yyyy");

  return (
    <TabScreen
      createAction={{ label: "New block", onPress: controller.createBlock }}
      headerAction={
        <IconButton
          aria-expanded={isPickingDate}
          icon={isPickingDate ? ChevronUp : CalendarSearch}
          label="Go to date"
          onPress={() => setIsPickingDate(!isPickingDate)}
        />
      }
      subtitle={joinCaption([
        !today.startsWith(year) && year,
        controller.pageQuery.isSuccess &&
          `${plannedMinutes > 0 ? formatMinutes(plannedMinutes) : "Nothing"} planned`,
      ])}
      title={controller.monthLabel}
    >
      <CalendarToolbar
        controller={controller}
        isPickingDate={isPickingDate}
        onClosePicker={() => setIsPickingDate(false)}
      />
      {controller.view === "week" ? (
        <WeekHeader days={days} onSelect={controller.showDay} />
      ) : (
        <DayHeader
          day={days[0]}
          onSelect={controller.selectDate}
          weekStart={controller.weekStart}
        />
      )}
      <QueryBoundary query={controller.pageQuery}>
        {() => (
          <TimeGrid
            days={days}
            isEmpty={controller.isEmpty}
            onChangePage={controller.changePage}
            onDrop={controller.saveDrag}
            onPressSlot={controller.createBlockAt}
            scrollTarget={controller.scrollTarget}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
