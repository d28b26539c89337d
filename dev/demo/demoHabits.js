import { getWeekday } from "../../domain/dates";
import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { createRandom } from "../../domain/random";
import { getHabitLogId } from "../../storage/habitLogs";
import { getDemoId } from "./demoBuilder";

const DONE_RATE = 0.82;
const SKIP_RATE = 0.05;
const DEMO_HABITS = [
  {
    name: "Write 300 words",
    weekdays: [1, 2, 3, 4, 5],
    remindAt: "09:00",
    projectTitle: "Thesis draft",
    ageDays: 110,
    unbrokenDays: 17,
  },
  {
    name: "Read before bed",
    weekdays: EVERY_WEEKDAY,
    remindAt: "22:00",
    ageDays: 240,
    unbrokenDays: 4,
  },
  {
    name: "Morning run",
    weekdays: [0, 2, 4, 6],
    remindAt: "06:30",
    projectTitle: "Half marathon",
    ageDays: 80,
    unbrokenDays: 15,
    isDoneToday: true,
  },
  {
    name: "Check the seedlings",
    weekdays: EVERY_WEEKDAY,
    projectTitle: "Balcony garden",
    ageDays: 58,
    unbrokenDays: 30,
    isDoneToday: true,
  },
  { name: "Call home", weekdays: [0], ageDays: 150, unbrokenDays: 40 },
  {
    name: "Ten minutes of Portuguese",
    weekdays: EVERY_WEEKDAY,
    projectTitle: "Learn Portuguese",
    ageDays: 120,
    unbrokenDays: 0,
    archivedDaysAgo: 45,
  },
];

function addLogs(
  builder,
  habitId,
  { name, weekdays, ageDays, unbrokenDays, isDoneToday, archivedDaysAgo = 0 },
) {
  const getRandom = createRandom(name);
  for (let daysAgo = isDoneToday ? 0 : archivedDaysAgo + 1; daysAgo <= ageDays; daysAgo += 1) {
    const date = builder.getDate(-daysAgo);
    const draw = daysAgo <= unbrokenDays ? 0 : getRandom();
    if (!weekdays.includes(getWeekday(date)) || draw > DONE_RATE + SKIP_RATE) continue;
    const id = getHabitLogId(habitId, date);
    builder.addRecord("habitLogs", id, {
      id,
      habitId,
      date,
      done: draw <= DONE_RATE,
      skipped: draw > DONE_RATE,
      createdAt: builder.getInstant(-daysAgo, "00:00"),
    });
  }
}

export function addDemoHabits(builder) {
  for (const habit of DEMO_HABITS) {
    const { name, weekdays, remindAt, projectTitle, ageDays, archivedDaysAgo } = habit;
    const startDate = builder.getDate(-ageDays);
    const scheduleHistory = [{ effectiveFrom: startDate, weekdays }];
    if (archivedDaysAgo)
      scheduleHistory.push({ effectiveFrom: builder.getDate(-archivedDaysAgo), weekdays: [] });

    const { id } = builder.addRecord("habits", name, {
      createdAt: builder.getInstant(-ageDays),
      name,
      weekdays,
      remindAt,
      startDate,
      scheduleHistory,
      archived: Boolean(archivedDaysAgo),
      projectId: projectTitle ? getDemoId("projects", projectTitle) : null,
    });
    addLogs(builder, id, habit);
  }
}
