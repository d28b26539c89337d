const TASKS_WITHOUT_PROJECT = [
  { title: "Put out the recycling", dueInDays: 0, repeat: "weekly" },
  { title: "Send the meter reading", dueInDays: 2, repeat: "monthly" },
  { title: "Get the bike serviced" },
  { title: "Find a frame for the map" },
];

export function addDemoTasks(builder) {
  for (const { dueInDays, ...fields } of TASKS_WITHOUT_PROJECT) {
    const dueDate = dueInDays === undefined ? null : builder.getDate(dueInDays);
    builder.addRecord("tasks", fields.title, { ...fields, dueDate });
  }
}
