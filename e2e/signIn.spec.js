import { expect, test } from "./support/fixtures";
import { createProject } from "./support/projectSteps";
import { getControl, getText, pressControl, signIn } from "./support/steps";

test("a first launch without a connection asks to connect", async ({ openDevice }) => {
  const page = await openDevice({ isSignedIn: false });

  await page.context().setOffline(true);

  await expect(getText(page, "Connect once to sign in")).toBeVisible();
});

test("sign-in gives up after 15 seconds", async ({ openDevice }) => {
  const page = await openDevice({ isSignedIn: false, now: "2027-01-12T09:00:00Z" });
  await page.route("**/auth/google", () => {});
  await Promise.all([
    page.waitForRequest("**/auth/google"),
    pressControl(page, "Continue with Google"),
  ]);

  await page.clock.fastForward(15_000);

  await expect(getText(page, "That took too long. Please try again.")).toBeVisible({
    timeout: 20_000,
  });
});

test("a cached session opens without the server", async ({ page }) => {
  await createProject(page, "Garden");
  await expect(getControl(page, /^Garden/)).toBeVisible();
  await page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(getControl(page, /^Garden/)).toBeVisible();
});

test("a 401 returns to sign-in and keeps the pending changes", async ({ page }) => {
  await page.route("**/sync/push", (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer invalid" } }),
  );
  await createProject(page, "Garden");
  await expect(getControl(page, "Continue with Google")).toBeVisible();
  await page.unrouteAll();

  await signIn(page);

  await expect(getControl(page, /^Garden/)).toBeVisible();
});
