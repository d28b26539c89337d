import { noteSchema } from "../../domain/recordSchemas";

test("unstorable characters are replaced in a note's blocks and links", () => {
  const fields = {
    title: "Soil",
    blocks: [{ type: "quote", text: "a\0" }],
    links: [{ title: "b\uD800" }],
  };

  const note = noteSchema.parse(fields);

  expect(note).toMatchObject({ blocks: [{ text: "a\uFFFD" }], links: [{ title: "b\uFFFD" }] });
});
