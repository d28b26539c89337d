import path from "node:path";

import { palettes } from "../../design/colors";
import { test } from "../../e2e/support/fixtures";
import { openProject } from "../../e2e/support/projectSteps";
import { pressControl } from "../../e2e/support/steps";
import { captureImageTag, openDemoAccount } from "./support";
import { switchTheme } from "./theme";

const OUTPUT_PATH = path.join(__dirname, "../../docs/images/screens.png");
const VIEWPORT = { width: 390, height: 800 };
const STYLE_SHEET = `
  body { margin: 0; }
  main { display: flex; gap: 32px; width: max-content; padding: 48px; border-radius: 40px;
    background: ${palettes.light.tree.foliage[2]}; }
  img { display: block; width: ${VIEWPORT.width}px; }
  figure { margin: 0; padding: 22px 0 12px; border: 7px solid ${palettes.dark.border};
    border-radius: 48px; overflow: hidden; }`;

async function captureFigure(page, themeName) {
  await switchTheme(page, themeName);
  const imageTag = await captureImageTag(page);
  return `<figure style="background: ${palettes[themeName].background}">${imageTag}</figure>`;
}

test("five screens for the README", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice, { viewport: VIEWPORT });
  await pressControl(page, "Dismiss");
  const figures = [await captureFigure(page, "light")];
  await openProject(page, "Thesis draft");
  figures.push(await captureFigure(page, "dark"));
  await pressControl(page, "Back");
  await pressControl(page, "Inbox", "tab");
  await page.getByAltText("Photo").waitFor();
  figures.push(await captureFigure(page, "light"));
  await pressControl(page, "Habits", "tab");
  await pressControl(page, "Turn on");
  figures.push(await captureFigure(page, "dark"));
  await pressControl(page, "Calendar", "tab");
  figures.push(await captureFigure(page, "light"));

  const stripPage = await page.context().newPage();
  await stripPage.setContent(`<style>${STYLE_SHEET}</style><main>${figures.join("")}</main>`);
  await stripPage.getByRole("main").screenshot({ path: OUTPUT_PATH, omitBackground: true });
});
