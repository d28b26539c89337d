import { joinCaption } from "../../domain/text";

test("a caption breaks neither after a number nor before a dot", () => {
  expect(joinCaption(["5 open leaves", "2 habits"])).toBe(
    "5\u00a0open leaves\u00a0· 2\u00a0habits",
  );
});
