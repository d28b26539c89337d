import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";

import { formatMinutes } from "../../domain/dateFormat";
import { Banner, DateTimeRow, ListGroup, PickerRow } from "../ui";

const DURATION_OPTIONS = [15, 25, 30, 45, 60, 90].map((value) => ({
  value,
  label: formatMinutes(value),
}));

export function DayPlanSettings({ settings, onChange }) {
  return (
    <>
      <ListGroup title="Working hours">
        <DateTimeRow
          icon={Sun}
          label="From"
          mode="time"
          onChange={(startTime) => onChange({ startTime })}
          value={settings.startTime}
        />
        <DateTimeRow
          icon={Moon}
          label="Until"
          mode="time"
          onChange={(endTime) => onChange({ endTime })}
          value={settings.endTime}
        />
        <PickerRow
          icon={Hourglass}
          label="Time for each leaf"
          onChange={(durationMin) => onChange({ durationMin })}
          options={DURATION_OPTIONS}
          value={settings.durationMin}
        />
      </ListGroup>
      {settings.endTime <= settings.startTime && (
        <Banner
          icon={CircleAlert}
          message="Working hours must end after they start."
          tone="danger"
        />
      )}
    </>
  );
}
