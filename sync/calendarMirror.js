// Each occurrence is mirrored as an event of its own, because iOS and Android disagree on edits of
// a series. An update compares with the calendar itself, so an interrupted one leaves no duplicate.
import { computeMirrorChanges } from "../domain/calendar/mirrorChanges";
import { addLocalDays, toLocalDate } from "../domain/dates";
import { listBlockOccurrences } from "../storage/calendarOccurrences";
import { MIRROR_STATUS_KEY } from "../storage/calendarSettings";
import { getDeviceState, setDeviceState } from "../storage/deviceState";
import { createTaskRunner } from "./taskRunner";

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 180;

/** Keeps the phone's Heartwood calendar equal to the time blocks, while the mirror is on. */
export function createCalendarMirror({ database, deviceCalendar, locale }) {
  async function copyBlocks() {
    const { timeZone } = locale.getSettings();
    const startDate = addLocalDays(toLocalDate(Date.now(), timeZone), -PAST_DAY_COUNT);
    const range = { startDate, dayCount: PAST_DAY_COUNT + FUTURE_DAY_COUNT, timeZone };
    const occurrences = await database.read((reader) => listBlockOccurrences(reader, range));
    const mirror = await deviceCalendar.openMirror();
    if (!mirror) return;
    const { missingEvents, staleEvents } = computeMirrorChanges(
      occurrences.map(({ block, start, end }) => ({ title: block.title, start, end })),
      await mirror.listEvents(),
    );

    for (const event of staleEvents) await mirror.deleteEvent(event);
    for (const event of missingEvents) {
      if (runner.isStopped()) return;
      await mirror.createEvent(event, timeZone);
    }
  }

  async function removeCopies() {
    await deviceCalendar.deleteMirror();
    await database.write(async (transaction) => {
      // The user may have turned the mirror on again meanwhile.
      const status = await getDeviceState(transaction, MIRROR_STATUS_KEY);
      if (status === "removing") await setDeviceState(transaction, MIRROR_STATUS_KEY, null);
    });
  }

  async function updateMirror() {
    const status = await database.read((reader) => getDeviceState(reader, MIRROR_STATUS_KEY));
    if (!status || !(await deviceCalendar.getPermission()).isGranted) return;
    await (status === "on" ? copyBlocks() : removeCopies());
  }

  const runner = createTaskRunner({ taskName: "Mirroring the calendar", runTask: updateMirror });
  const unsubscribeFromCommits = database.subscribeToCommits(({ tables }) => {
    if (tables.has("calendarBlocks")) runner.requestRun();
  });

  return {
    requestUpdate: runner.requestRun,
    waitUntilIdle: runner.waitUntilIdle,
    /** Resolves to whether the calendar accepted the change. A refused one is retried. */
    async setEnabled(isEnabled) {
      await database.write((transaction) =>
        setDeviceState(transaction, MIRROR_STATUS_KEY, isEnabled ? "on" : "removing"),
      );
      return runner.requestRun();
    },
    stop() {
      unsubscribeFromCommits();
      runner.stop();
      return runner.waitUntilIdle();
    },
  };
}
