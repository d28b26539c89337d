import { normalizeUrl } from "../../domain/urls";

test.each([
  [" example.org/guide?a=1 ", "https://example.org/guide?a=1"],
  ["example.org:8080", "https://example.org:8080"],
  ["HTTP://example.org", "HTTP://example.org"],
  ["mailto:hello@example.org", "mailto:hello@example.org"],
])("%s is the link %s", (text, expectedUrl) => {
  expect(normalizeUrl(text)).toBe(expectedUrl);
});

test.each(["", "buy twine", "3.14", "javascript:alert(1)", "file:///notes.txt", "https://"])(
  "%j is not a link",
  (text) => {
    expect(normalizeUrl(text)).toBeNull();
  },
);
