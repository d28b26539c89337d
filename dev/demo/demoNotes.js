import { buildBlocksFromText } from "../../domain/notes/blocks";
import { listLinkTargets } from "../../domain/notes/wikiLinks";
import { getDemoId } from "./demoBuilder";

const DEMO_NOTES = [
  {
    title: "Interview method",
    category: "Research",
    project: "Thesis draft",
    ageDays: 1,
    text: `**Open questions first**, then the timeline exercise. Builds on [[Sampling plan]] and still needs a [[Consent form]].
# Before each visit
[x] Charge the recorder
[] Print the timeline cards
> Leave a pause after every answer. The second answer is the real one.`,
  },
  {
    title: "Soil mix for pots",
    category: "Garden",
    project: "Balcony garden",
    ageDays: 2,
    text: `Two parts [[Compost|compost]], one part coir, a handful of grit for the herbs.
Tomatoes want it *richer*. Aim for \`pH 6.5\`, and see the [mixing guide](https://example.org/potting-mix).
# To buy
[] Coir bricks
[] Seed labels
[x] Horticultural grit`,
  },
  {
    title: "Sampling plan",
    category: "Research",
    project: "Thesis draft",
    ageDays: 3,
    text: `Twelve households across three districts, two visits each.
Stop recruiting when two interviews in a row bring no new theme.`,
  },
  {
    title: "Pilot visit",
    category: "Research",
    ageDays: 5,
    text: `The kitchen table worked well. We ran long, so shorten [[Interview method]].
One more district may be needed in the [[Sampling plan]].`,
  },
  {
    title: "Books for winter",
    category: "Reading",
    ageDays: 8,
    text: `Start with the short ones.
[x] A field guide to city trees
[] Something on seed saving
[] One novel in Portuguese`,
  },
  {
    title: "Chapter three",
    category: "Research",
    project: "Thesis draft",
    ageDays: 11,
    text: `# Outline
Open with the question. Justify the [[Interview method]] here, before any results.
Close on the limits of the [[Sampling plan]].`,
  },
  {
    title: "Compost",
    category: "Garden",
    attachedProject: "Balcony garden",
    ageDays: 16,
    text: `One bucket of greens to two of browns. Turn it on Sundays.
Sieve it before it goes into the [[Soil mix for pots]] or a seed tray.`,
  },
  {
    title: "After the long run",
    category: "Journal",
    project: "Half marathon",
    ageDays: 20,
    text: `Twelve kilometres along the canal, and the last two felt _easy_.
> Start slower than feels right.`,
  },
];

export function addDemoNotes(builder) {
  const titles = new Set(DEMO_NOTES.map((note) => note.title));
  for (const { title, category, project, attachedProject, ageDays, text } of DEMO_NOTES) {
    const blocks = buildBlocksFromText(text);
    const links = listLinkTargets(blocks).map((target) => ({
      toNoteId: titles.has(target) ? getDemoId("notes", target) : null,
      title: target,
    }));
    const { id: noteId } = builder.addRecord("notes", title, {
      createdAt: builder.getInstant(-ageDays, "18:20"),
      title,
      category,
      projectId: project ? getDemoId("projects", project) : null,
      blocks,
      links,
    });
    if (attachedProject) {
      const projectId = getDemoId("projects", attachedProject);
      builder.addRecord("resources", title, { projectId, kind: "note", noteId, label: title });
    }
  }
}
