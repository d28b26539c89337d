import { getResolvedSharedPayloadsAsync, getSharedPayloads } from "expo-sharing";

import { incomingShares } from "../../services/incomingShares";

jest.mock("expo-sharing", () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
}));

beforeEach(() => {
  getSharedPayloads.mockReturnValue([
    { shareType: "url", value: "https://example.org", mimeType: "text/plain" },
    { shareType: "image", value: "content://media/1", mimeType: "image/png" },
  ]);
});

test("lists a shared URL as text and a shared image by its URI", () => {
  expect(incomingShares.listShares()).toEqual([
    { type: "text", value: "https://example.org" },
    { type: "image", value: "content://media/1" },
  ]);
});

test("does not resolve payloads, which would request the shared URL", () => {
  incomingShares.listShares();

  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
