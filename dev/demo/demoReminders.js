import { getDemoId } from "./demoBuilder";

const DEMO_REMINDERS = [
  {
    text: "Return the library books",
    dayOffset: 0,
    time: "17:30",
    linkedType: "project",
    linkedId: getDemoId("projects", "Thesis draft"),
  },
  {
    text: "Feed the tomatoes",
    dayOffset: -10,
    time: "08:00",
    repeat: "weekly",
    linkedType: "project",
    linkedId: getDemoId("projects", "Balcony garden"),
  },
  {
    text: "Train tickets go on sale",
    dayOffset: 6,
    time: "10:00",
    linkedType: "task",
    linkedId: getDemoId("tasks", "Book the train"),
  },
  { text: "Renew the parking permit", dayOffset: -2, time: "12:00" },
  { text: "Pay the plumber", dayOffset: -5, time: "18:00", isDone: true },
];

export function addDemoReminders(builder) {
  for (const { dayOffset, time, isDone, ...fields } of DEMO_REMINDERS) {
    const fireAt = builder.getInstant(dayOffset, time);
    builder.addRecord("reminders", fields.text, {
      ...fields,
      fireAt,
      timeZone: builder.timeZone,
      completedAt: isDone ? fireAt : null,
    });
  }
}
