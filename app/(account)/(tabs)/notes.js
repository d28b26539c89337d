import { TabScreen } from "../../../components/shell";

export default function NotesScreen() {
  return <TabScreen title="Notes" />;
}
