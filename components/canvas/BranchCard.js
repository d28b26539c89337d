import Plus from "lucide-react-native/icons/plus";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { formatNumber } from "../../domain/text";
import { usePageLimit } from "../../hooks/common/usePageLimit";
import { TaskRow } from "../tasks";
import { Card, DisclosureRow, Divider, IconButton, MenuButton, Text, TextButton } from "../ui";

const INITIAL_TASK_COUNT = 15;
const TASK_PAGE_SIZE = 30;
// The most rows that a phone shows under the tree.
export const FIRST_FRAME_TASK_COUNT = 4;

function TaskRows({ tasks, isFirstFrame, ...rowProps }) {
  const { limit, raiseLimit } = usePageLimit(TASK_PAGE_SIZE, INITIAL_TASK_COUNT);
  return (
    <>
      {tasks.slice(0, isFirstFrame ? FIRST_FRAME_TASK_COUNT : limit).map((task) => (
        <Fragment key={task.id}>
          <Divider />
          <TaskRow {...rowProps} task={task} />
        </Fragment>
      ))}
      {tasks.length > limit && (
        <TextButton label={`Show more (${tasks.length - limit})`} onPress={raiseLimit} />
      )}
    </>
  );
}

/** A branch, or the tasks without one. Done tasks collapse once they leave `recentlyDoneIds`. */
export function BranchCard({
  branch,
  recentlyDoneIds,
  actions,
  isReadOnly,
  isFirstFrame,
  dragHandle,
}) {
  const [showsDoneTasks, setShowsDoneTasks] = useState(false);
  const name = branch.name ?? "Leaves";
  const isCollapsed = (task) => task.done && !isReadOnly && !recentlyDoneIds.includes(task.id);
  const collapsedTasks = branch.tasks.filter(isCollapsed);
  const rowProps = { actions: actions.task, isReadOnly, isFirstFrame };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {dragHandle}
        <View style={styles.titles}>
          <Text role="heading" style={styles.name} variant="cardTitle">
            {name}
          </Text>
          <Text color="textMuted" variant="label">
            {branch.tasks.length > 0
              ? `${formatNumber(branch.doneTaskCount)} of ${formatNumber(branch.tasks.length)}`
              : "No leaves"}
          </Text>
        </View>
        {!isReadOnly && (
          <IconButton
            icon={Plus}
            label={`Add a leaf to ${name}`}
            onPress={() => actions.branch.addTask(branch)}
            style={!branch.id && styles.lastButton}
            variant="plain"
          />
        )}
        {!isReadOnly && branch.id && (
          <MenuButton itemName={name} onPress={() => actions.branch.openMenu(branch)} />
        )}
      </View>
      <TaskRows {...rowProps} tasks={branch.tasks.filter((task) => !isCollapsed(task))} />
      {collapsedTasks.length > 0 && (
        <>
          <Divider />
          <DisclosureRow
            isExpanded={showsDoneTasks}
            label={`${collapsedTasks.length} done`}
            onToggle={() => setShowsDoneTasks(!showsDoneTasks)}
          />
          {showsDoneTasks && <TaskRows {...rowProps} tasks={collapsedTasks} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: 0 },
  header: { alignItems: "center", flexDirection: "row", minHeight: layout.rowHeight },
  titles: {
    alignItems: "baseline",
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: "100%" },
  lastButton: { marginRight: -spacing.md },
});
