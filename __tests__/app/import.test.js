import { screen } from "expo-router/testing-library";

import { createTestApp, pressControl } from "../../test/renderApp";

test("a file over the size limit is refused without being read", async () => {
  const { services, renderAt } = await createTestApp();
  const file = {
    name: "a.zip",
    byteCount: 600 * 1024 * 1024,
    readBytes: jest.fn(),
    deleteCopy: jest.fn(),
  };
  services.importFiles.pickFile.mockResolvedValue(file);
  await renderAt("/profile/import");

  await pressControl("Choose a file");

  expect(await screen.findByText(/This file is 600 MB, and the limit is 500 MB/)).toBeTruthy();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("an account without notes shares no Markdown export", async () => {
  const { services, renderAt } = await createTestApp();
  await renderAt("/profile");

  await pressControl(/^Notes as Markdown/);

  expect(await screen.findByText("You have no notes to export yet.")).toBeTruthy();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
