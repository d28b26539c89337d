import { TabScreen } from "../../../components/shell";

export default function HabitsScreen() {
  return <TabScreen title="Habits" />;
}
