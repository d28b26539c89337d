import Repeat from "lucide-react-native/icons/repeat";
import { StyleSheet, View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { useClock } from "../../context/clock";
import { layout, spacing } from "../../design";
import { describeFireTime, getNextFireTime } from "../../domain/reminders";
import { useNow } from "../../hooks/common/useNow";
import { useReminderActions } from "../../hooks/reminders/useReminderActions";
import { Checkbox, Icon, memoizeRow, MenuButton, Text, Touchable } from "../ui";

/** A link to `parentItemId`, the item whose screen lists the row, is not shown. */
export const ReminderRow = memoizeRow(function ReminderRow({ reminder, parentItemId }) {
  const { text } = reminder;
  const linkedItem = reminder.linkedId === parentItemId ? null : reminder.linkedItem;
  const clock = { ...useClock(), now: useNow() };
  const { occurrence, ...actions } = useReminderActions({ ...reminder, linkedItem });
  const isOverdue = !reminder.completedAt && !getNextFireTime(reminder, clock);
  const fireTime = describeFireTime(reminder, clock);

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {occurrence ? (
          <Checkbox isChecked={occurrence.isDone} label={text} onChange={actions.setDone} />
        ) : (
          <Icon color="textMuted" icon={Repeat} />
        )}
      </View>
      <Touchable label={`${text}, ${fireTime}`} onPress={actions.openReminder} style={styles.body}>
        <Text color={occurrence?.isDone ? "textMuted" : "text"} numberOfLines={2}>
          {text}
        </Text>
        <Text color={isOverdue ? "danger" : "textSecondary"} variant="caption">
          {fireTime}
        </Text>
        {linkedItem && (
          <View style={styles.link}>
            <Icon color="textMuted" icon={ITEM_ICONS[linkedItem.type]} size={13} />
            <Text color="textMuted" numberOfLines={1} style={styles.linkTitle} variant="caption">
              {linkedItem.title}
            </Text>
          </View>
        )}
      </Touchable>
      <MenuButton itemName={text} onPress={actions.openMenu} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  leading: { alignItems: "center", marginLeft: -10, width: layout.touchTarget },
  body: { flex: 1, gap: 1, paddingVertical: 10 },
  link: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  linkTitle: { flex: 1 },
});
