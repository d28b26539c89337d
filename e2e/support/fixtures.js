import { randomUUID } from "node:crypto";

import { expect, test as baseTest } from "@playwright/test";

import { getControl, signIn } from "./steps";

export { expect };

export function createEmail(name = "test") {
  return `${name}+${randomUUID().slice(0, 8)}@example.com`;
}

export const test = baseTest.extend({
  /**
   * Opens the app with storage of its own, as one more phone of this test's account, and returns
   * the page. `now` starts a controlled clock; see Playwright's `page.clock`.
   */
  async openDevice({ browser }, provideFixture) {
    const accountEmail = createEmail();
    const contexts = [];
    const pageErrors = [];

    await provideFixture(
      async ({
        email = accountEmail,
        apiUrl = process.env.TEST_API_URL,
        isSignedIn = true,
        now,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          baseURL: process.env.TEST_APP_URL,
          ...contextOptions,
        });
        contexts.push(context);
        await context.addInitScript(
          (url) => location.origin !== "null" && localStorage.setItem("apiUrl", url),
          apiUrl,
        );
        if (now) await context.clock.install({ time: new Date(now) });
        const page = await context.newPage();
        page.on("pageerror", (error) => pageErrors.push(error.stack));
        await page.goto(`/?account=${encodeURIComponent(email)}`);
        await getControl(page, "Continue with Google").waitFor();
        if (isSignedIn) await signIn(page);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** A phone that is signed in to a new, empty account. */
  async page({ openDevice }, provideFixture) {
    await provideFixture(await openDevice());
  },
});
