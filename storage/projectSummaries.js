// Reads projects with their derived score and stage, which are never stored.
import { groupBy } from "es-toolkit/array/groupBy";
import { sumBy } from "es-toolkit/math/sumBy";

import { calculateGrowthScore, getStage } from "../domain/growth";
import { W5H1_QUESTIONS } from "../domain/recordSchemas";
import { JSON_LIST } from "./jsonList";
import { selectRecords } from "./recordTables";

const SCORE_COLUMNS = `
  (SELECT count(*) FROM tasks WHERE projectId = projects.id AND done) AS doneTaskCount,
  (SELECT coalesce(sum(pointsAwarded), 0) FROM focusSessions
   WHERE projectId = projects.id AND completed = 1) AS focusPoints`;

function getGrowth(row) {
  const growthScore = calculateGrowthScore(row);
  return { growthScore, stage: getStage({ growthScore, harvestedAt: row.harvestedAt }) };
}

/** Adds task counts to `branches`. Tasks with no existing branch form a last group with id null. */
function buildBranchGroups(branches, taskCounts) {
  const branchIds = new Set(branches.map((branch) => branch.id));
  const groups = [...branches, { id: null, name: null }].map(({ id, name }) => {
    const counts = taskCounts.filter(
      ({ branchId }) => (branchIds.has(branchId) ? branchId : null) === id,
    );
    return {
      id,
      name,
      doneTaskCount: sumBy(counts, (row) => row.doneTaskCount),
      openTaskCount: sumBy(counts, (row) => row.openTaskCount),
    };
  });
  return groups.filter((group) => group.id || group.doneTaskCount + group.openTaskCount > 0);
}

/** Returns what a card and a drawn tree need for each existing project of `ids`, newest first. */
export async function findProjectSummaries(reader, ids) {
  const parameters = [JSON.stringify(ids)];
  const [projects, branches, taskCounts] = await Promise.all([
    selectRecords(
      reader,
      `SELECT id, title, harvestedAt, archivedAt, w5h1, ${SCORE_COLUMNS}
       FROM projects WHERE id IN ${JSON_LIST} ORDER BY createdAt DESC, id`,
      parameters,
    ),
    reader.selectRows(
      `SELECT id, projectId, name FROM branches WHERE projectId IN ${JSON_LIST}
       ORDER BY "order", createdAt, id`,
      parameters,
    ),
    reader.selectRows(
      `SELECT projectId, branchId, sum(done) AS doneTaskCount, sum(NOT done) AS openTaskCount
       FROM tasks WHERE projectId IN ${JSON_LIST} GROUP BY projectId, branchId`,
      parameters,
    ),
  ]);
  const branchesByProject = groupBy(branches, (row) => row.projectId);
  const taskCountsByProject = groupBy(taskCounts, (row) => row.projectId);

  return projects.map(({ w5h1, ...project }) => {
    const groups = buildBranchGroups(
      branchesByProject[project.id] ?? [],
      taskCountsByProject[project.id] ?? [],
    );
    return {
      ...project,
      ...getGrowth(project),
      openTaskCount: sumBy(groups, (group) => group.openTaskCount),
      answeredQuestions: W5H1_QUESTIONS.filter((question) => w5h1[question].trim()),
      branches: groups,
    };
  });
}

export async function findProjectSummary(reader, id) {
  const [summary] = await findProjectSummaries(reader, [id]);
  return summary ?? null;
}

/** Returns the first `limit` projects of `stageFilter`: a stage, or "all" for every unharvested one. */
export async function listProjectPage(reader, { stageFilter, includesArchived, limit }) {
  const rows = await reader.selectRows(
    `SELECT id, harvestedAt, archivedAt, ${SCORE_COLUMNS} FROM projects ORDER BY createdAt DESC, id`,
  );
  const matches = rows.filter((row) =>
    stageFilter === "all" ? !row.harvestedAt : getGrowth(row).stage === stageFilter,
  );
  const activeRows = matches.filter((row) => !row.archivedAt);
  const archivedRows = matches.filter((row) => row.archivedAt);
  const listedRows = includesArchived ? [...activeRows, ...archivedRows] : activeRows;
  const summaries = await findProjectSummaries(
    reader,
    listedRows.slice(0, limit).map((row) => row.id),
  );

  return {
    activeProjects: summaries.filter((project) => !project.archivedAt),
    archivedProjects: summaries.filter((project) => project.archivedAt),
    archivedCount: archivedRows.length,
    totalCount: rows.length,
    hasMore: listedRows.length > limit,
  };
}
