import { TabScreen } from "../../../components/shell";

export default function InboxScreen() {
  return <TabScreen title="Inbox" />;
}
