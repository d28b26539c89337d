import Timer from "lucide-react-native/icons/timer";

import { formatMinutes } from "../../domain/dateFormat";
import { useTaskFocusMinutes } from "../../hooks/focus/focusQueries";
import { ListGroup, ListRow } from "../ui";

/** Renders nothing until a session on the task is completed. */
export function TaskFocusTotal({ taskId }) {
  const minuteCount = useTaskFocusMinutes(taskId);
  if (minuteCount === 0) return null;
  return (
    <ListGroup>
      <ListRow icon={Timer} label="In focus" value={formatMinutes(minuteCount)} />
    </ListGroup>
  );
}
