import { expect, test } from "./support/fixtures";
import { createProject } from "./support/projectSteps";
import { getControl, getText, pressControl } from "./support/steps";

async function startSession(openDevice) {
  const page = await openDevice({ now: "2027-01-12T10:00:00Z" });
  await createProject(page, "Garden");
  await pressControl(page, "Focus");
  await pressControl(page, "Start");
  await getControl(page, "Pause").waitFor();
  return page;
}

test("a finished 25-minute session adds 25 points, also across restarts", async ({
  openDevice,
}) => {
  const page = await startSession(openDevice);
  await page.clock.fastForward("10:00");
  await page.reload();
  await expect(page.getByRole("timer")).toHaveText(/^14:|15:00/);

  await page.clock.fastForward("15:00");

  await expect(getText(page, "+25 points earned")).toBeVisible();
  await page.goto("/");
  await expect(getControl(page, /^Garden, Seed, 25 points/)).toBeVisible();
});

test("a session that is stopped early adds 0 points", async ({ openDevice }) => {
  const page = await startSession(openDevice);
  await page.clock.fastForward("20:00");

  await pressControl(page, "Stop");
  await pressControl(page, "Stop session");
  await getControl(page, "Start").waitFor();
  await page.clock.fastForward("10:00");

  await pressControl(page, "Back");
  await expect(getControl(page, /^Garden, Seed, 0 points/)).toBeVisible();
});

test("a double tap on Skip break starts no session", async ({ openDevice }) => {
  const page = await startSession(openDevice);
  await page.clock.fastForward("25:00");

  await getControl(page, "Skip break").dblclick({ delay: 80 });

  await expect(getControl(page, "Start")).toBeVisible();
});
