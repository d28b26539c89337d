import { sum } from "es-toolkit/math/sum";
import * as fc from "fast-check";

import {
  addInstantMinutes,
  applyDrag,
  getDefaultStart,
  snapDragMinutes,
} from "../../domain/calendar/blockTimes";
import { countPlannedMinutes, layOutDays, layOutTargets } from "../../domain/calendar/dayLayout";
import { findPressedSegment, layOutTitles, shortenWords } from "../../domain/calendar/titleLayout";

const DAY = { startDate: "2027-01-12", dayCount: 1, timeZone: "UTC" };
const EPSILON = 1e-9;
const MIN_TARGET_SIZE = { minMinutes: 44, minWidth: 0.4 };

function buildItem(startTime, endTime) {
  return {
    block: {},
    start: `2027-01-12T${startTime}:00.000Z`,
    end: `2027-01-12T${endTime}:00.000Z`,
  };
}

function hasOverlap(first, second) {
  return (
    first.top < second.bottom &&
    second.top < first.bottom &&
    first.left + EPSILON < second.left + second.width &&
    second.left + EPSILON < first.left + first.width
  );
}

function isInsideColumn({ top, bottom, left, width }) {
  return (
    top >= 0 &&
    top < bottom &&
    bottom <= 1440 &&
    left >= 0 &&
    width > 0 &&
    left + width <= 1 + EPSILON
  );
}

// Each week but the first holds a daylight saving change.
const weekLayout = fc
  .tuple(
    fc.constantFrom(
      { startDate: "2027-01-11", timeZone: "Asia/Kathmandu" },
      { startDate: "2027-03-13", timeZone: "America/New_York" },
      { startDate: "2027-09-03", timeZone: "America/Santiago" },
      { startDate: "2027-10-30", timeZone: "Europe/Berlin" },
    ),
    fc.array(
      fc.tuple(
        fc.integer({ min: -1440, max: 4 * 1440 }),
        fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 3000 })),
      ),
      { maxLength: 40, size: "max" },
    ),
  )
  .map(([week, spans]) => {
    const items = spans.map(([minuteOffset, durationMinutes]) => {
      const start = addInstantMinutes(`${week.startDate}T00:00Z`, minuteOffset);
      return { start, end: addInstantMinutes(start, durationMinutes) };
    });
    return layOutDays(items, { ...week, dayCount: 7 });
  });

test("laid-out blocks never cover each other", () => {
  const property = fc.property(weekLayout, (days) => {
    const coveredSegments = days.flatMap(({ segments }) =>
      segments.filter((segment) =>
        segments.some((other) => other !== segment && hasOverlap(segment, other)),
      ),
    );
    expect(coveredSegments).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("laid-out blocks never leave their day's column", () => {
  const property = fc.property(weekLayout, (days) => {
    expect(
      days.flatMap((day) => day.segments).filter((segment) => !isInsideColumn(segment)),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("overlapping blocks share the width, and an adjacent one keeps all of it", () => {
  const items = [
    buildItem("10:00", "12:00"),
    buildItem("11:00", "12:30"),
    buildItem("12:30", "13:00"),
  ];

  expect(layOutDays(items, DAY)[0].segments).toMatchObject([
    { left: 0, width: 0.5 },
    { left: 0.5, width: 0.5 },
    { left: 0, width: 1 },
  ]);
});

const dayTargets = weekLayout.map((days) => layOutTargets(days[1].segments, MIN_TARGET_SIZE));

test("touch targets never cover each other", () => {
  const property = fc.property(dayTargets, (targets) => {
    const coveredTargets = targets.filter((target) =>
      targets.some((other) => other !== target && hasOverlap(target, other)),
    );
    expect(coveredTargets).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test("no touch target is under the minimum size", () => {
  const property = fc.property(dayTargets, (targets) => {
    expect(targets.filter(({ top, bottom, width }) => bottom - top < 44 || width < 0.4)).toEqual(
      [],
    );
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([
  [0.5, [1, 1]],
  [0.9, [2]],
])(
  "with a minWidth of %d, two overlapping blocks have targets of %j blocks",
  (minWidth, expected) => {
    const [{ segments }] = layOutDays(
      [buildItem("10:00", "12:00"), buildItem("11:00", "12:30")],
      DAY,
    );

    const targets = layOutTargets(segments, { minMinutes: 44, minWidth });

    expect(targets.map((target) => target.segments.length)).toEqual(expected);
  },
);

test.each([
  [
    "a later block's title starts with it",
    [
      ["10:00", "12:00"],
      ["11:00", "12:30"],
    ],
    [
      { top: 600, bottom: 660 },
      { top: 660, bottom: 750 },
    ],
  ],
  [
    "blocks that start together stack their titles",
    [
      ["10:00", "11:00"],
      ["10:00", "11:00"],
    ],
    [
      { top: 600, bottom: 630 },
      { top: 630, bottom: 660 },
    ],
  ],
  [
    "a block without room for its title is counted",
    [
      ["10:00", "10:30"],
      ["10:00", "10:30"],
    ],
    [{ top: 600, bottom: 630, hiddenCount: 1 }],
  ],
])("%s", (_title, times, expected) => {
  const items = times.map(([startTime, endTime]) => buildItem(startTime, endTime));

  expect(layOutTitles(layOutDays(items, DAY)[0].segments)).toMatchObject(expected);
});

test.each([
  [50, 660],
  [300, 600],
])(
  "in a column of %i pt, a press on the left at 11:10 finds the block from minute %i",
  (dayWidth, expected) => {
    const [{ segments }] = layOutDays(
      [buildItem("10:00", "12:00"), buildItem("11:00", "12:30")],
      DAY,
    );

    const segment = findPressedSegment(segments, { minute: 670, widthRatio: 0.3, dayWidth });

    expect(segment.startMinute).toBe(expected);
  },
);

test("every block has a title or is counted", () => {
  const property = fc.property(weekLayout, ([, { segments }]) => {
    const blockCounts = layOutTitles(segments).map((title) => 1 + title.hiddenCount);
    expect(sum(blockCounts)).toBe(segments.length);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("each title has a line that no other covers", () => {
  const property = fc.property(weekLayout, ([, { segments }]) => {
    const coveredTitles = layOutTitles(segments).filter(
      ({ top, bottom }, index, titles) => bottom - top < 15 || bottom > titles[index + 1]?.top,
    );
    expect(coveredTitles).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ["Draft the methods chapter", "Draft the methods chapter"],
  ["Department seminar", "Depart… seminar"],
  ["Check-in follow-up", "Check-in follow-up"],
  ["週次レビューの準備をする", "週次レビューの準備をする"],
])("in 45 pt, %s is shown as %s", (title, expected) => {
  expect(shortenWords(title, 45, { fontSize: 10, letterSpacing: -0.35 })).toBe(expected);
});

test("planned time counts an overlap once", () => {
  const days = layOutDays([buildItem("10:00", "12:00"), buildItem("11:00", "12:30")], DAY);

  expect(countPlannedMinutes(days)).toBe(150);
});

test.each([
  ["move", 38, 45],
  ["move", -900, -600],
  ["move", 900, 825],
  ["resize", -200, -45],
  ["resize", 900, 780],
])("a %s of 10:00–11:00 by %i minutes snaps to %i", (mode, minuteCount, expected) => {
  expect(snapDragMinutes({ startMinute: 600, endMinute: 660 }, mode, minuteCount)).toBe(expected);
});

test("a drag across a daylight saving change keeps the wall-clock time", () => {
  const times = { start: "2027-03-13T14:00:00.000Z", end: "2027-03-13T15:00:00.000Z" };

  const moved = applyDrag(
    times,
    { mode: "move", minuteOffset: 0, dayOffset: 1 },
    "America/New_York",
  );

  expect(moved).toEqual({ start: "2027-03-14T13:00:00.000Z", end: "2027-03-14T14:00:00.000Z" });
});

test("a new block late in the evening starts at midnight", () => {
  expect(getDefaultStart("2027-01-12", { now: "2027-01-12T23:45:00.000Z", timeZone: "UTC" })).toBe(
    "2027-01-13T00:00:00.000Z",
  );
});
