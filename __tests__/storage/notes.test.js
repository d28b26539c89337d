import { buildBlocksFromText } from "../../domain/notes/blocks";
import { createNote } from "../../storage/notes";
import { createTestDatabase } from "../../test/database";

test("a new note gets a free title and bound links", async () => {
  const database = await createTestDatabase();
  const soil = await database.write((transaction) => createNote(transaction, { title: "Soil" }));
  const blocks = buildBlocksFromText("See [[soil#Mix|this]]\n```\n[[Code]]\n```\n[[Kale]]");

  const note = await database.write((transaction) =>
    createNote(transaction, { title: "[[Soil]]", blocks }),
  );

  expect(note).toMatchObject({
    title: "Soil 2",
    links: [
      { toNoteId: soil.id, title: "soil" },
      { toNoteId: null, title: "Kale" },
    ],
  });
});
