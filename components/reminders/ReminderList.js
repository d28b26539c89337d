import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { BasketIllustration, Card, EmptyState, ScreenList, ScreenScrollView } from "../ui";
import { ReminderIllustration } from "./ReminderIllustration";
import { ReminderRow } from "./ReminderRow";

const EMPTY_STATES = {
  upcoming: {
    title: "Nothing to remember",
    message: "Add a reminder here, or choose Remind me in any item's menu.",
  },
  past: { title: "Nothing slipped by", message: "Reminders that rang and aren't done wait here." },
  done: {
    illustration: <BasketIllustration />,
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
        <EmptyState illustration={<ReminderIllustration />} {...EMPTY_STATES[status]} />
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
