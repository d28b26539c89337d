import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";

import { listBranches } from "../../storage/branches";
import { findProjectDetail } from "../../storage/projectDetail";
import { listProjectTitles } from "../../storage/projects";
import { listProjectPage } from "../../storage/projectSummaries";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export const PROJECT_SUMMARY_TABLES = ["projects", "branches", "tasks", "focusSessions"];
export const NO_PROJECT_OPTION = { value: null, label: "No project" };
const NO_PROJECTS = [];

export function useProjectPageQuery(options) {
  return useDatabaseQuery({
    queryKey: ["projects", "page", options],
    tables: PROJECT_SUMMARY_TABLES,
    read: (reader) => listProjectPage(reader, options),
    placeholderData: keepPreviousData,
  });
}

export function useProjectDetailQuery(projectId) {
  return useDatabaseQuery({
    queryKey: ["projects", "detail", projectId],
    tables: [...PROJECT_SUMMARY_TABLES, "resources", "notes"],
    read: (reader) => findProjectDetail(reader, projectId),
    // Cached data from an earlier visit would replay the animations of every change since then.
    gcTime: 0,
  });
}

export function useProjectTitles() {
  const { data: projects = NO_PROJECTS } = useDatabaseQuery({
    queryKey: ["projects", "titles"],
    tables: ["projects"],
    read: listProjectTitles,
  });
  return projects;
}

/** Returns picker options for the unharvested projects, and for `selectedId` even if harvested. */
export function useProjectOptions(selectedId) {
  const projects = useProjectTitles();
  return useMemo(
    () =>
      projects
        .filter((project) => !project.harvestedAt || project.id === selectedId)
        .map((project) => ({
          value: project.id,
          label: project.title,
          description: project.archivedAt ? "Resting" : undefined,
        })),
    [projects, selectedId],
  );
}

export function useBranchOptions(projectId) {
  const { data: branches = [] } = useDatabaseQuery({
    queryKey: ["branches", projectId],
    tables: ["branches"],
    read: (reader) => listBranches(reader, projectId),
  });
  return branches.map((branch) => ({ value: branch.id, label: branch.name }));
}
