import { TabScreen } from "../../../components/shell";

export default function CalendarScreen() {
  return <TabScreen title="Calendar" />;
}
