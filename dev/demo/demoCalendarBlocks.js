import { getDemoId } from "./demoBuilder";

const DEMO_BLOCKS = [
  {
    title: "Write 300 words",
    dayOffsets: [-22, -21, -20, -19, -18],
    times: ["08:30", "09:30"],
    repeatWeekly: true,
    link: "habit",
  },
  {
    title: "Morning run",
    dayOffsets: [-17],
    times: ["09:00", "10:30"],
    repeatWeekly: true,
    link: "habit",
  },
  {
    title: "Draft the methods chapter",
    dayOffsets: [0, 2],
    times: ["10:00", "12:00"],
    link: "task",
  },
  { title: "Lab call", dayOffsets: [0], times: ["11:00", "12:30"] },
  { title: "Stretch", dayOffsets: [0], times: ["07:00", "07:15"] },
  { title: "Repot the basil", dayOffsets: [0], times: ["14:00", "15:00"], link: "task" },
  { title: "Rewrite the abstract", dayOffsets: [3], times: ["13:00", "14:30"], link: "task" },
  { title: "Library", dayOffsets: [-1], times: ["10:30", "13:00"] },
  { title: "Lunch walk", dayOffsets: [-13], times: ["12:30", "13:15"], repeatWeekly: true },
  { title: "Email and errands", dayOffsets: [1], times: ["15:00", "16:00"] },
  { title: "Plan the week", dayOffsets: [-16], times: ["11:00", "11:45"], repeatWeekly: true },
];

export function addDemoCalendarBlocks(builder) {
  for (const { title, dayOffsets, times, repeatWeekly = false, link } of DEMO_BLOCKS) {
    for (const dayOffset of dayOffsets) {
      const [start, end] = times.map((time) => builder.getInstant(dayOffset, time));
      builder.addRecord("calendarBlocks", `${title}/${dayOffset}`, {
        title,
        start,
        end,
        repeatWeekly,
        timeZone: builder.timeZone,
        taskId: link === "task" ? getDemoId("tasks", title) : null,
        habitId: link === "habit" ? getDemoId("habits", title) : null,
      });
    }
  }
}
