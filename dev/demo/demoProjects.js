import { DEMO_PROJECTS } from "./demoProjectContent";

const FOCUS_MINUTES = 25;

/** Spreads `count` events over the days on which `project` was worked on, oldest first. */
function getActivityDayOffset(project, index, count) {
  const lastActiveDaysAgo = project.harvestedDaysAgo ?? project.inactiveDays ?? 1;
  const remainingRatio = (count - 1 - index) / count;
  return -Math.round(
    lastActiveDaysAgo + (project.ageDays - lastActiveDaysAgo) * remainingRatio ** 2,
  );
}

function addBranch(builder, project, parent, { name, done, open = [] }, order) {
  const branch = builder.addRecord("branches", `${project.title}/${name}`, {
    ...parent,
    name,
    order,
  });
  const location = { ...parent, branchId: branch.id };

  done.forEach((title, index) => {
    const doneAt = builder.getInstant(
      getActivityDayOffset(project, index, done.length) - order,
      "17:00",
    );
    builder.addRecord("tasks", title, {
      ...location,
      title,
      order: index,
      done: true,
      doneAt,
      updatedAt: doneAt,
    });
  });
  open.forEach(({ title, dueInDays, description = "" }, index) => {
    const dueDate = dueInDays === undefined ? null : builder.getDate(dueInDays);
    builder.addRecord("tasks", title, {
      ...location,
      title,
      description,
      order: done.length + index,
      dueDate,
    });
  });
}

function addFocusSessions(builder, project, projectId) {
  for (let index = 0; index < project.focusSessionCount; index += 1) {
    const dayOffset = getActivityDayOffset(project, index, project.focusSessionCount);
    const hour = 10 + ((index + project.ageDays) % 8);
    const endedAt = builder.getInstant(dayOffset, `${hour}:${FOCUS_MINUTES}`);
    builder.addRecord("focusSessions", `${project.title}/${index}`, {
      createdAt: endedAt,
      projectId,
      plannedMin: FOCUS_MINUTES,
      startedAt: builder.getInstant(dayOffset, `${hour}:00`),
      endedAt,
      completed: true,
      pointsAwarded: FOCUS_MINUTES,
    });
  }
}

export function addDemoProjects(builder) {
  for (const project of DEMO_PROJECTS) {
    const { title, strategy, w5h1, harvestReflection, links = [] } = project;
    const createdAt = builder.getInstant(-project.ageDays);
    const harvestedAt = harvestReflection
      ? builder.getInstant(-project.harvestedDaysAgo, "19:00")
      : null;
    const archivedAt = project.isArchived
      ? builder.getInstant(-project.inactiveDays, "19:00")
      : null;
    const { id: projectId } = builder.addRecord("projects", title, {
      createdAt,
      title,
      strategy,
      w5h1,
      harvestReflection,
      harvestedAt,
      archivedAt,
    });

    project.branches.forEach((branch, order) =>
      addBranch(builder, project, { createdAt, projectId }, branch, order),
    );
    links.forEach((link) =>
      builder.addRecord("resources", link.url, { createdAt, projectId, kind: "link", ...link }),
    );
    addFocusSessions(builder, project, projectId);
  }
}
