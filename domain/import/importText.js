// What the import screen says about a file.
import { groupBy } from "es-toolkit/array/groupBy";
import { uniq } from "es-toolkit/array/uniq";

import { formatCount, formatNumber, joinCaption } from "../text";

const COLLECTION_NOUNS = {
  projects: ["project"],
  resources: ["resource"],
  branches: ["branch", "branches"],
  tasks: ["leaf", "leaves"],
  captures: ["capture"],
  notes: ["note"],
  habits: ["habit"],
  habitLogs: ["habit day"],
  reminders: ["reminder"],
  calendarBlocks: ["time block"],
  focusSessions: ["focus session"],
  coachAdvice: ["coach tip"],
  conflictCopies: ["kept version"],
  images: ["image"],
};

const OMISSION_TEXTS = {
  invalidRecord: {
    title: "Damaged items",
    explanation: "Each has a value that Heartwood can't store.",
  },
  otherAccountMedia: {
    title: "Photos and recordings",
    explanation:
      "A backup doesn't hold the files, and only the account that made it can download them. Their notes and captures come without them.",
  },
  remoteMedia: {
    title: "Photos and recordings not on this phone",
    explanation:
      "A backup doesn't hold the files. They download when you're online, unless they never synced or were deleted over 30 days ago.",
  },
  invalidEncoding: {
    title: "Notes that aren't UTF-8 text",
    explanation: "Save them as UTF-8, then import again.",
  },
  oversizedNote: {
    title: "Notes that are too long",
    explanation: "A note holds up to 1 MB. Split them, then import again.",
  },
  oversizedImage: {
    title: "Images over 25 MB",
    explanation: "Their notes keep the file name.",
  },
  missingImage: {
    title: "Images that aren't in this file",
    explanation: "Their notes keep the file name. Zip notes and images together to bring both.",
  },
  unusedImage: { title: "Unused images", explanation: "No note shows them." },
  unsupportedFile: {
    title: "Other files",
    explanation: "Only Markdown notes and their JPEG, PNG, GIF, WebP and HEIC images come in.",
  },
  noteInLoopExport: {
    title: "Markdown notes",
    explanation: "This zip is from Loop. Import its notes on their own.",
  },
  missingHabitHistory: {
    title: "Missing history",
    explanation: "The zip has no past days for these habits, so they start today.",
  },
  habitFrequency: {
    title: "Goals like “3 times a week”",
    explanation:
      "Past days off become rest days, so streaks hold. These habits arrive as daily: choose their weekdays afterwards.",
  },
  habitAmounts: {
    title: "Measured amounts",
    explanation: "A day that met its target counts as done.",
  },
  habitNotes: {
    title: "Questions, descriptions and daily notes",
    explanation: "A habit keeps its name and its history.",
  },
};

/** Returns `{title, explanation, count, names}` for each reason among `omissions`. */
export function groupOmissions(omissions) {
  const omissionsByReason = groupBy(omissions, ({ reason }) => reason);
  return Object.keys(OMISSION_TEXTS)
    .filter((reason) => reason in omissionsByReason)
    .map((reason) => ({
      ...OMISSION_TEXTS[reason],
      count: omissionsByReason[reason].length,
      names: uniq(omissionsByReason[reason].map(({ name }) => name)),
    }));
}

/** Returns, for example, "103 notes". */
export function formatImportCount({ collection, count }) {
  return formatCount(count, ...COLLECTION_NOUNS[collection]);
}

export function describeMerge({ updatedCount, restoredCount }) {
  return joinCaption([
    updatedCount > 0 && `${formatNumber(updatedCount)} newer than yours`,
    restoredCount > 0 && `${formatNumber(restoredCount)} that you had deleted`,
  ]);
}
