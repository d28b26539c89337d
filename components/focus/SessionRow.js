import { StyleSheet } from "react-native";

import { useClock } from "../../context/clock";
import { formatInstantTime, formatMinutes } from "../../domain/dateFormat";
import { joinCaption } from "../../domain/text";
import { openItem } from "../../hooks/common/itemActions";
import { ListRow, memoizeRow, MenuButton, Text } from "../ui";

export const SessionRow = memoizeRow(function SessionRow({ session, onOpenMenu }) {
  const clock = useClock();
  const startTime = formatInstantTime(session.startedAt, clock);
  const length = session.completed ? formatMinutes(session.plannedMin) : "Stopped early";
  const openProject = () => openItem({ type: "project", id: session.projectId });

  return (
    <ListRow
      description={joinCaption([startTime, length, session.taskTitle])}
      label={session.projectTitle ?? "Deleted project"}
      onPress={session.projectTitle ? openProject : undefined}
      trailing={
        <>
          {session.completed && (
            <Text color="growth" style={styles.points} variant="label">
              +{session.pointsAwarded}
            </Text>
          )}
          {!session.harvestedAt && (
            <MenuButton
              itemName={`the session at ${startTime}`}
              onPress={() => onOpenMenu(session)}
            />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ points: { flexShrink: 0 } });
