/** One task that was also edited on another device. */
export function addDemoConflicts(builder) {
  const task = builder.records.tasks.find(({ title }) => title === "Start the lettuce");
  task.updatedAt = builder.getInstant(-1, "07:40");
  builder.addRecord("conflictCopies", task.title, {
    collection: "tasks",
    recordId: task.id,
    record: {
      ...task,
      updatedAt: builder.getInstant(-2, "21:15"),
      title: "Start the lettuce and rocket",
      dueDate: builder.getDate(12),
    },
  });
}
