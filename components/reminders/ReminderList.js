import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { Card, EmptyState, ScreenList, ScreenScrollView } from "../ui";
import { BirdhouseIllustration } from "./BirdhouseIllustration";
import { ReminderIllustration } from "./ReminderIllustration";
import { ReminderRow } from "./ReminderRow";
import { SnailIllustration } from "./SnailIllustration";

const EMPTY_STATES = {
  upcoming: {
    illustration: <ReminderIllustration />,
    title: "Nothing to remember",
    message: "Add a reminder here, or choose Remind me in any item's menu.",
  },
  past: {
    illustration: <SnailIllustration />,
    title: "Nothing slipped by",
    message: "A reminder that has rung waits here until you check it off.",
  },
  done: {
    illustration: <BirdhouseIllustration />,
    title: "None done yet",
    message: "Reminders you check off are kept here.",
  },
};

function renderReminder({ item }) {
  return (
    <Card style={styles.card}>
      <ReminderRow reminder={item} />
    </Card>
  );
}

export function ReminderList({ reminders, status, onEndReached }) {
  if (reminders.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState {...EMPTY_STATES[status]} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={reminders}
      keyExtractor={(reminder) => reminder.id}
      onEndReached={onEndReached}
      renderItem={renderReminder}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm, paddingVertical: 2 } });
