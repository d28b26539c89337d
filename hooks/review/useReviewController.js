import { keepPreviousData } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { addLocalDays, getWeekStart } from "../../domain/dates";
import { archiveProject } from "../../storage/projects";
import { findFirstOpenTask } from "../../storage/taskLists";
import { readWeeklyReview, REVIEW_TABLES } from "../../storage/weeklyReview";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export function useReviewController() {
  const { database } = useAccount();
  const { today, timeZone, firstWeekday } = useClock();
  const [weekOffset, setWeekOffset] = useState(0);
  const startDate = addLocalDays(getWeekStart(today, firstWeekday), weekOffset * 7);
  const reviewQuery = useDatabaseQuery({
    queryKey: ["review", startDate, today, timeZone],
    tables: REVIEW_TABLES,
    read: (reader) => readWeeklyReview(reader, { startDate, today, timeZone }),
    placeholderData: keepPreviousData,
  });
  const runArchive = useDatabaseAction(archiveProject, { undoMessage: "Project is resting" });

  const projectActions = useMemo(() => {
    /** A block reaches a project only through a task, so the first open one is linked. */
    async function openBlockForm(project) {
      const task = await database.read((reader) => findFirstOpenTask(reader, project.id));
      openSheet("calendarBlockForm", { title: (task ?? project).title, taskId: task?.id });
    }

    return {
      addTask: (project) => openSheet("addTask", { projectId: project.id }),
      scheduleBlock: (project) => openBlockForm(project).catch(showErrorToast),
      archiveProject: (project) => runArchive(project.id),
    };
  }, [database, runArchive]);

  return { reviewQuery, startDate, weekOffset, setWeekOffset, projectActions };
}
