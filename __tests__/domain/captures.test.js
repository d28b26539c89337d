import { resampleLevels, toAudioLevel } from "../../domain/captures/audioLevels";
import { parseCaptureText } from "../../domain/captures/captureContent";
import { buildCaptureRows } from "../../domain/captures/captureRows";
import {
  conversionSchema,
  suggestConversion,
  suggestTitle,
} from "../../domain/captures/conversion";

const CLOCK = { today: "2027-01-12", timeZone: "UTC", uses24HourClock: true };

function buildCapture(fields) {
  return { kind: "text", text: null, url: null, createdAt: "2027-01-12T08:12:00.000Z", ...fields };
}

test.each([
  [" Buy twine ", { kind: "text", text: "Buy twine" }],
  ["https://example.org/a?b=1", { kind: "link", url: "https://example.org/a?b=1" }],
  ["example.org/seeds", { kind: "link", url: "https://example.org/seeds" }],
  ["Seeds\nhttps://example.org", { kind: "link", url: "https://example.org", text: "Seeds" }],
  ["Learn Node.js", { kind: "text", text: "Learn Node.js" }],
  ["javascript:alert(1)", { kind: "text", text: "javascript:alert(1)" }],
])("parses the captured text %j", (input, expectedFields) => {
  expect(parseCaptureText(input)).toEqual(expectedFields);
});

test.each(["Node.js", "README.md", "main.py", "budget.xlsx", "Node.js/Express", "ok.thanks"])(
  "a capture of only %j is text",
  (text) => {
    expect(parseCaptureText(text)).toEqual({ kind: "text", text });
  },
);

test.each([
  "example.org",
  "example.co.uk/a.md",
  "example.de:8080",
  "www.example.md",
  "https://example.md",
])("a capture of only %j is a link", (text) => {
  expect(parseCaptureText(text).kind).toBe("link");
});

test("a host that reads like a file name is a link when one is expected", () => {
  expect(parseCaptureText("example.md", { expectsLink: true }).url).toBe("https://example.md");
});

test("groups captures by their local date", () => {
  const captures = [
    { id: "late", createdAt: "2027-01-11T23:30:00.000Z" },
    { id: "early", createdAt: "2027-01-11T22:30:00.000Z" },
  ];

  const rows = buildCaptureRows(captures, "Europe/Berlin");

  expect(rows.map((row) => row.key)).toEqual(["2027-01-12", "late", "2027-01-11", "early"]);
});

describe("the suggested conversion", () => {
  test.each([
    [{ text: "Buy twine" }, "task", "Buy twine"],
    [{ text: "Buy twine by Friday" }, "task", "Buy twine"],
    [{ text: "tomorrow" }, "task", "tomorrow"],
    [{ text: "Seed swap\nIn the courtyard" }, "note", "Seed swap"],
    [{ kind: "link", url: "https://www.example.org/" }, "note", "example.org"],
    [{ kind: "image" }, "note", "Photo, 12 Jan 8:12"],
    [{ kind: "audio" }, "note", "Voice note, 12 Jan 8:12"],
  ])("of %j is a %s titled %j", (fields, targetType, title) => {
    expect(suggestConversion(buildCapture(fields), CLOCK)).toMatchObject({ targetType, title });
  });

  test("counts tomorrow from the day of the capture", () => {
    const capture = buildCapture({ text: "Call tomorrow", createdAt: "2027-01-04T10:00:00.000Z" });

    expect(suggestConversion(capture, CLOCK).dueDate).toBe("2027-01-05");
  });

  test("takes no due date from a day before the capture", () => {
    const capture = buildCapture({ text: "Write up what we said yesterday" });

    expect(suggestConversion(capture, CLOCK).dueDate).toBeNull();
  });

  test.each(["note", "task", "project"])(
    "shortens a long text to a valid %s title",
    (targetType) => {
      const title = suggestTitle(buildCapture({ text: "🌱".repeat(500) }), targetType, CLOCK);

      expect(conversionSchema.safeParse({ targetType, title }).success).toBe(true);
    },
  );
});

test.each([
  [-160, 0],
  [undefined, 0],
  [-27.5, 0.5],
  [3, 1],
])("maps %s dBFS to the level %s", (decibels, expectedLevel) => {
  expect(toAudioLevel(decibels)).toBe(expectedLevel);
});

test.each([
  { levels: [0, 1, 0.2, 0.4], expectedLevels: [0.5, 0.3] },
  { levels: [0.7], expectedLevels: [0.7, 0.7] },
  { levels: [], expectedLevels: [0, 0] },
])("resamples $levels to two levels", ({ levels, expectedLevels }) => {
  expect(resampleLevels(levels, 2)).toEqual(expectedLevels);
});

test("the full stop after a captioned link is not part of its address", () => {
  expect(parseCaptureText("See https://example.org/beds.").url).toBe("https://example.org/beds");
});
