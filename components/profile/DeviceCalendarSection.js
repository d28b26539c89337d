import CalendarOff from "lucide-react-native/icons/calendar-off";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Eye from "lucide-react-native/icons/eye";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import { useCalendarSettings } from "../../hooks/calendar/useCalendarSettings";
import { Banner, ListGroup, ListRow, SwitchRow } from "../ui";

export function DeviceCalendarSection() {
  const settings = useCalendarSettings();
  const { permission } = settings;

  return (
    <>
      <ListGroup title="Phone calendar">
        <SwitchRow
          description="Copy them into your phone's calendar"
          icon={CalendarSync}
          isOn={settings.isMirroring}
          label="Mirror time blocks"
          onChange={settings.setIsMirroring}
        />
        <SwitchRow
          description="Read-only. They stay on this phone"
          icon={Eye}
          isOn={settings.showsEvents}
          label="Show my events"
          onChange={settings.setShowsEvents}
        />
        <ListRow
          icon={ShieldCheck}
          label="Calendar access"
          onPress={settings.changePermission}
          value={permission && (permission.isGranted ? "Allowed" : "Off")}
        />
      </ListGroup>
      {settings.isBlocked && (
        <Banner
          action={{ label: "Open settings", onPress: settings.openSettings }}
          icon={CalendarOff}
          message="Calendar access is off, so everything stays in Heartwood."
          tone="harvest"
        />
      )}
    </>
  );
}
