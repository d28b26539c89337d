import { millisecondsInHour } from "date-fns/constants";

import { getDemoId } from "./demoBuilder";

export const DEMO_PHOTO_PATH = `media/${getDemoId("media", "ridge-trail")}.jpg`;
export const DEMO_RECORDING_PATH = `media/${getDemoId("media", "jingle")}.wav`;

const RECORDING_LEVELS = [
  0.8, 0.5, 0.4, 0.2, 0.8, 0.5, 0.4, 0.2, 0.7, 0.5, 0.4, 0.2, 0.8, 0.5, 0.4, 0.2, 0.2, 0.1, 0.1,
  0.0, 0.7, 0.5, 0.4, 0.2, 0.8, 0.5, 0.4, 0.2, 0.7, 0.5, 0.4, 0.2, 0.2, 0.1, 0.1, 0.0, 0.8, 0.5,
  0.4, 0.2, 0.8, 0.5, 0.4, 0.2, 0.2, 0.1, 0.1, 0.0,
];

function buildSortedFields(sortedToType, collection, name) {
  return { status: "sorted", sortedToType, sortedToId: getDemoId(collection, name) };
}

const DEMO_CAPTURES = [
  { hoursAgo: 0.2, kind: "text", text: "Ask the library about the 1970s survey by Friday" },
  { hoursAgo: 1.5, kind: "image", text: "View from the ridge trail", mediaPath: DEMO_PHOTO_PATH },
  {
    hoursAgo: 1.9,
    kind: "audio",
    text: "Jingle idea for the podcast",
    mediaPath: DEMO_RECORDING_PATH,
    durationSec: 6,
    audioLevels: RECORDING_LEVELS,
  },
  {
    hoursAgo: 12.6,
    kind: "link",
    text: "Companion planting chart",
    url: "https://example.org/planting",
  },
  {
    hoursAgo: 45,
    kind: "text",
    text: "A seed swap for the whole street\nOne table in the courtyard. Everyone brings labelled envelopes, and leftovers go to the school garden.",
  },
  {
    hoursAgo: 70,
    kind: "text",
    text: "Book the physio",
    ...buildSortedFields("task", "tasks", "Book the physio"),
  },
  {
    hoursAgo: 360,
    kind: "text",
    text: "A podcast about the trees of one city, one tree an episode",
    ...buildSortedFields("project", "projects", "Podcast pilot"),
  },
];

export function addDemoCaptures(builder) {
  for (const { hoursAgo, ...fields } of DEMO_CAPTURES) {
    const createdAt = new Date(Date.now() - hoursAgo * millisecondsInHour).toISOString();
    builder.addRecord("captures", fields.text, { ...fields, createdAt });
  }
}
