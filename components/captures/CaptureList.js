import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { buildCaptureRows } from "../../domain/captures/captureRows";
import { formatRelativeDate } from "../../domain/dateFormat";
import { EmptyState, ScreenList, ScreenScrollView, Text } from "../ui";
import { InboxIllustration } from "./InboxIllustration";
import { OpenCaptureRow } from "./OpenCaptureRow";
import { PotsIllustration } from "./PotsIllustration";
import { SortedCaptureRow } from "./SortedCaptureRow";

const EMPTY_MESSAGES = {
  open: {
    illustration: <InboxIllustration />,
    title: "Inbox zero",
    message: "Catch a thought, a link, a photo or a voice note below, and decide what it is later.",
  },
  sorted: {
    illustration: <PotsIllustration />,
    title: "Nothing sorted yet",
    message: "Captures that became a note, a task or a project are kept here.",
  },
};

export function CaptureList({ ref, page, actions, onEndReached }) {
  const { today, timeZone } = useClock();
  const rows = useMemo(() => buildCaptureRows(page.captures, timeZone), [page.captures, timeZone]);
  const CaptureRow = page.status === "open" ? OpenCaptureRow : SortedCaptureRow;

  if (rows.length === 0) {
    return (
      <ScreenScrollView keyboardDismissMode="on-drag">
        <EmptyState {...EMPTY_MESSAGES[page.status]} />
      </ScreenScrollView>
    );
  }

  function renderRow({ item: row }) {
    if (row.capture) return <CaptureRow actions={actions} capture={row.capture} />;
    return (
      <Text color="textMuted" role="heading" style={styles.date} variant="label">
        {formatRelativeDate(row.localDate, today)}
      </Text>
    );
  }

  return (
    <ScreenList
      data={rows}
      getItemType={(row) => row.capture?.kind ?? "date"}
      keyExtractor={(row) => row.key}
      onEndReached={onEndReached}
      ref={ref}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ date: { paddingBottom: 10, paddingTop: spacing.sm } });
