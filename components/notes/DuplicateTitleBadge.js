import Copy from "lucide-react-native/icons/copy";

import { Badge } from "../ui";

export function DuplicateTitleBadge() {
  return <Badge icon={Copy} label="Duplicate title" tone="danger" />;
}
