import Repeat from "lucide-react-native/icons/repeat";
import AlignLeft from "lucide-react-native/icons/text-align-start";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { layout, spacing } from "../../design";
import { POINTS_PER_TASK } from "../../domain/growth";
import { describeDue } from "../../domain/taskDue";
import { TASK_REPEAT_LABELS } from "../../domain/taskRepeat";
import {
  Checkbox,
  Icon,
  IconButton,
  memoizeRow,
  MenuButton,
  RowSunrise,
  Text,
  Touchable,
} from "../ui";

/**
 * `actions` comes from `useTaskActions`. `caption` is a second line, such as the project's title.
 * With `hasDateHeading` the list names the due date, so the row shows only a time.
 */
export const TaskRow = memoizeRow(function TaskRow({
  task,
  caption,
  actions,
  isReadOnly = false,
  canPostpone = false,
  hasDateHeading = false,
}) {
  const clock = useClock();
  const due = task.done ? null : describeDue(task, clock);
  const dueLabel = hasDateHeading && !due?.isOverdue ? due?.timeLabel : due?.label;
  const isRepeating = task.repeat !== "none";

  return (
    <View style={styles.row}>
      <Checkbox
        isChecked={task.done}
        label={task.title}
        onChange={isReadOnly ? undefined : (done) => actions.setDone(task, done)}
        style={styles.checkbox}
      />
      <Touchable
        label={due ? `${task.title}, due ${due.label}` : task.title}
        onPress={() => actions.openTask(task)}
        style={[styles.body, isReadOnly && Boolean(caption) && styles.menuSpace]}
      >
        <View style={styles.texts}>
          <Text color={task.done ? "textMuted" : "text"} numberOfLines={2}>
            {task.title}
          </Text>
          {Boolean(dueLabel || isRepeating || caption || task.description) && (
            <View style={styles.details}>
              {task.description ? <Icon color="textMuted" icon={AlignLeft} size={13} /> : null}
              {dueLabel && (
                <Text color={due.isOverdue ? "danger" : "textMuted"} variant="caption">
                  {dueLabel}
                </Text>
              )}
              {isRepeating && (
                <View style={styles.repeat}>
                  <Icon color="textMuted" icon={Repeat} size={13} />
                  <Text color="textMuted" variant="caption">
                    {TASK_REPEAT_LABELS[task.repeat]}
                  </Text>
                </View>
              )}
              {caption ? (
                <Text color="textMuted" numberOfLines={1} style={styles.caption} variant="caption">
                  {caption}
                </Text>
              ) : null}
            </View>
          )}
        </View>
        {task.done && task.projectId ? (
          <Text color="growth" variant="label">
            +{POINTS_PER_TASK}
          </Text>
        ) : null}
      </Touchable>
      {canPostpone && !task.done && (
        <IconButton
          color="textMuted"
          icon={RowSunrise}
          label={`Tomorrow, ${task.title}`}
          onPress={() => actions.postponeTask(task)}
          variant="plain"
        />
      )}
      {!isReadOnly && <MenuButton itemName={task.title} onPress={() => actions.openMenu(task)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  checkbox: { marginLeft: -10 },
  // In a list of several projects, a row without a menu lines up with those that have one.
  menuSpace: { marginRight: layout.touchTarget - spacing.md },
  body: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: layout.rowHeight - 2,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  details: { alignItems: "center", columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
  repeat: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  // A caption is cut to this width before it takes a line of its own.
  caption: { flexBasis: 64, flexGrow: 1 },
});
