import { groupBy } from "es-toolkit/array/groupBy";
import { sumBy } from "es-toolkit/math/sumBy";

import { toLocalDate } from "../dates";

/** Returns list rows for `sessions`, newest first: each day's heading, then its sessions. */
export function buildHistoryRows(sessions, timeZone) {
  const sessionsByDate = groupBy(sessions, (session) => toLocalDate(session.startedAt, timeZone));
  return Object.entries(sessionsByDate).flatMap(([date, daySessions]) => [
    {
      type: "day",
      key: date,
      date,
      minuteCount: sumBy(daySessions, (session) => (session.completed ? session.plannedMin : 0)),
    },
    ...daySessions.map((session, index) => ({
      type: "session",
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === daySessions.length - 1,
    })),
  ]);
}
