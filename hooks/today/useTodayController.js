import { mapValues } from "es-toolkit/object/mapValues";
import { useCallback, useState } from "react";

import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import { addBlockLabels, findUpcomingOccurrence, groupTasks } from "../../domain/agenda";
import { addLocalDays } from "../../domain/dates";
import { formatNumber } from "../../domain/text";
import { rescheduleOverdueTasks } from "../../storage/tasks";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useNow } from "../common/useNow";
import { usePageLimit } from "../common/usePageLimit";
import { useTodayPageQuery } from "./todayQueries";

const PAGE_SIZE = 50;
// A long overdue list must not push today's tasks off the screen.
const INITIAL_OVERDUE_LIMIT = 5;

/**
 * @typedef {object} AgendaSection
 * @property {string} key
 * @property {string} title
 * @property {"task" | "habit" | "reminder"} itemType
 * @property {object[]} items
 * @property {{label: string, onPress: Function} | false} [action] Shown beside the title.
 * @property {{label: string, onPress: Function} | false} [moreAction] Shown as the last row.
 */

export function useTodayController() {
  const clock = useClock();
  const { today, timeZone } = clock;
  const now = useNow();
  const [view, setView] = useState("today");
  const pageLimits = {
    overdue: usePageLimit(PAGE_SIZE, INITIAL_OVERDUE_LIMIT),
    due: usePageLimit(PAGE_SIZE),
    tasks: usePageLimit(PAGE_SIZE),
  };
  const limits = mapValues(pageLimits, ({ limit }) => limit);
  const pageQuery = useTodayPageQuery({ view, limits });
  const runRescheduleOverdue = useDatabaseAction(rescheduleOverdueTasks, {
    undoMessage: "Moved to today",
  });

  const occurrences = pageQuery.data?.agenda?.occurrences ?? [];

  const { resetLimit: resetOverdueLimit } = pageLimits.overdue;
  const { resetLimit: resetDueLimit } = pageLimits.due;
  const { resetLimit: resetTaskLimit } = pageLimits.tasks;
  const selectView = useCallback(
    (nextView) => {
      setView(nextView);
      resetOverdueLimit();
      resetDueLimit();
      resetTaskLimit();
    },
    [resetDueLimit, resetOverdueLimit, resetTaskLimit],
  );

  const openAddForm = useCallback(() => {
    const defaultDueDates = { today, upcoming: addLocalDays(today, 1), anytime: null, done: today };
    openSheet("quickTask", { defaultDueDate: defaultDueDates[view] });
  }, [today, view]);

  function buildTaskSection(key, { tasks, unlistedCount }) {
    const moreAction = unlistedCount > 0 && {
      label: `Show more · ${formatNumber(unlistedCount)}`,
      onPress: pageLimits[key].raiseLimit,
    };
    const items = addBlockLabels(tasks, occurrences, { ...clock, now });
    return { key, itemType: "task", items, moreAction };
  }

  /** @returns {AgendaSection[]} */
  function buildSections(page) {
    if (page.tasks) return groupTasks(page.tasks, page.view, clock);
    const { overdue, due, habits, reminders } = page.agenda;
    const sections = [
      {
        ...buildTaskSection("overdue", overdue),
        title: "Overdue",
        action: overdue.openCount > 0 && {
          label: "Move all to today",
          onPress: () => runRescheduleOverdue({ today, timeZone }),
        },
      },
      {
        ...buildTaskSection("due", due),
        ...(due.tasks.length === 0 && {
          moreAction: { label: "Add a leaf for today", onPress: openAddForm },
        }),
        title: "Leaves",
        action: overdue.openCount + due.openCount > 0 && {
          label: "Plan my day",
          onPress: () => openSheet("dayPlan"),
        },
      },
      { key: "habits", title: "Habits", itemType: "habit", items: habits },
      { key: "reminders", title: "Reminders", itemType: "reminder", items: reminders },
    ];
    return sections.filter((section) => section.items.length > 0 || section.action);
  }

  function loadNextPage() {
    if (pageQuery.data?.tasks?.length === limits.tasks) pageLimits.tasks.raiseLimit();
  }

  return {
    view,
    pageQuery,
    upcomingOccurrence: findUpcomingOccurrence(occurrences, now),
    buildSections,
    selectView,
    loadNextPage,
    openAddForm,
  };
}
