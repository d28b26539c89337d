import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { joinCaption } from "../../domain/text";
import { useScrollReset } from "../../hooks/common/useScrollReset";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { ReminderRow } from "../reminders";
import { TaskRow } from "../tasks";
import {
  CardRow,
  DoubleTapGuard,
  EmptyState,
  ScreenList,
  ScreenScrollView,
  SectionHeader,
  TextButton,
} from "../ui";
import { AgendaHabitRow } from "./AgendaHabitRow";
import { RakeIllustration } from "./RakeIllustration";
import { SignpostIllustration } from "./SignpostIllustration";
import { SunriseIllustration } from "./SunriseIllustration";
import { WindIllustration } from "./WindIllustration";

const EMPTY_STATES = {
  today: {
    illustration: <SunriseIllustration />,
    title: "A clear day",
    message: "Leaves, habits and reminders that are due today gather here.",
  },
  upcoming: {
    illustration: <SignpostIllustration />,
    title: "Nothing ahead",
    message: "Add a leaf with a date, like “Call the bank on Friday”.",
  },
  anytime: {
    illustration: <WindIllustration />,
    title: "No loose leaves",
    message: "Leaves without a date wait here, with or without a project.",
  },
  done: {
    illustration: <RakeIllustration />,
    title: "None done yet",
    message: "Every leaf you check is kept here.",
  },
};

// As `ListHeaderComponent`, the header would add its height in off-screen rows to the first frame.
const LEAD_ROW = { key: "lead", type: "lead" };

function buildRows(section) {
  const { key, itemType, items, moreAction } = section;
  const cardRows = items.map((item) => ({ key: item.id, type: itemType, item }));
  if (moreAction) cardRows.push({ key: `more:${key}`, type: "more", item: moreAction });
  return [
    { key: `header:${key}`, type: "header", item: section },
    ...cardRows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === cardRows.length - 1,
    })),
  ];
}

/** `sections` come from `useTodayController`. */
export function AgendaList({ view, sections, header, onEndReached }) {
  const listRef = useScrollReset(view);
  const taskActions = useTaskActions();
  const rows = sections.flatMap(buildRows);

  function renderContent({ type, item }) {
    if (type === "habit") return <AgendaHabitRow habit={item} />;
    if (type === "reminder") return <ReminderRow reminder={item} />;
    if (type === "more") return <TextButton {...item} />;
    return (
      <TaskRow
        actions={taskActions}
        canPostpone={view === "today"}
        caption={view === "anytime" ? null : joinCaption([item.blockLabel, item.projectTitle])}
        hasDateHeading
        isReadOnly={Boolean(item.projectHarvestedAt)}
        task={item}
      />
    );
  }

  function renderRow({ item: row }) {
    if (row === LEAD_ROW) return header;
    if (row.type === "header") {
      return (
        <View style={styles.header}>
          <SectionHeader action={row.item.action} title={row.item.title} />
        </View>
      );
    }
    return (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <DoubleTapGuard contentKey={rows.length}>{renderContent(row)}</DoubleTapGuard>
      </CardRow>
    );
  }

  if (sections.length === 0) {
    return (
      <ScreenScrollView>
        {header}
        <EmptyState {...EMPTY_STATES[view]} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      bottomPadding={spacing.lg}
      data={header ? [LEAD_ROW, ...rows] : rows}
      getItemType={(row) => row.type}
      keyExtractor={(row) => row.key}
      onEndReached={onEndReached}
      ref={listRef}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm } });
