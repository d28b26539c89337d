import { fireEvent, screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { updateRecord } from "../../storage/writePath";
import { advanceTime, createTestApp, pressControl } from "../../test/renderApp";

async function launchWithHabit({ lastSyncTime }) {
  const { services, account, database, renderAt } = await createTestApp();
  services.connectivity.setIsOnline(true);
  account.syncEngine.statusStore.setState({ lastSyncTime, failureCount: 0 });
  const habit = await database.saveRecord("habits", { name: "Stretch", weekdays: EVERY_WEEKDAY });
  await renderAt("/");
  // Each tab's timer starts after the render of the one before, which `act` holds until it ends.
  for (let index = 0; index < 6; index += 1) await advanceTime(500);
  return { database, habit };
}

test("a tab has read its rows before its first visit", async () => {
  await launchWithHabit({ lastSyncTime: "2027-01-12T08:00:00.000Z" });

  expect(screen.getByText("Stretch", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("no tab is preloaded during the first pull", async () => {
  await launchWithHabit({ lastSyncTime: null });

  expect(screen.queryByText("Stretch", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("a preloaded tab shows a change that was made before its first visit", async () => {
  const { database, habit } = await launchWithHabit({ lastSyncTime: "2027-01-12T08:00:00.000Z" });
  await database.runWrite(updateRecord, "habits", habit.id, { name: "Run" });

  await pressControl("Habits", "tab");

  expect(await screen.findByText("Run")).toBeOnTheScreen();
});

test("the calendar opens at the hour of its first visit, not of the launch", async () => {
  const hourHeight = 90;
  await launchWithHabit({ lastSyncTime: "2027-01-12T08:00:00.000Z" });
  jest.setSystemTime(new Date("2027-01-12T17:00:00.000Z"));

  await pressControl("Calendar", "tab");
  fireEvent(screen.getByLabelText("Hours"), "layout", { nativeEvent: { layout: { height: 500 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 16 * hourHeight,
    animated: false,
  });
});
