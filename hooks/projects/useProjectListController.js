import { router } from "expo-router";
import { useState } from "react";

import { PROJECT_PAGE_SIZE } from "../../constants/limits";
import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import { formatLongDate } from "../../domain/dateFormat";
import { usePageLimit } from "../common/usePageLimit";
import { useProjectPageQuery } from "./projectQueries";

function openProject(project) {
  router.navigate(`/projects/${project.id}`);
}

export function useProjectListController() {
  const { today } = useClock();
  const [stageFilter, setStageFilter] = useState("all");
  const [includesArchived, setIncludesArchived] = useState(false);
  const { limit, raiseLimit, resetLimit } = usePageLimit(PROJECT_PAGE_SIZE);
  const pageQuery = useProjectPageQuery({ stageFilter, includesArchived, limit });

  function selectStageFilter(nextFilter) {
    setStageFilter(nextFilter);
    resetLimit();
  }

  function revealNewProject() {
    if (stageFilter !== "seed") selectStageFilter("all");
  }

  function loadNextPage() {
    if (pageQuery.data?.hasMore && !pageQuery.isFetching) raiseLimit();
  }

  return {
    dateLabel: formatLongDate(today),
    pageQuery,
    stageFilter,
    includesArchived,
    selectStageFilter,
    toggleArchived: () => setIncludesArchived(!includesArchived),
    loadNextPage,
    openProject,
    openCreateForm: () => openSheet("projectForm", { onCreated: revealNewProject }),
  };
}
