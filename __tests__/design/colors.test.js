import { palettes } from "../../design/colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ["background", "card", "raised"];
const TEXT_COLORS = ["text", "textSecondary", "textMuted"];
const TONES = ["growth", "harvest", "habit", "calendarBlock", "danger"];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => [...TEXT_COLORS, ...TONES].map((color) => [color, surface])),
  ...TONES.flatMap((tone) => [...TEXT_COLORS, tone].map((color) => [color, `${tone}Soft`])),
  ...["primary", ...TONES].map((fill) => ["onPrimary", fill]),
  ["onHarvestFill", "harvestFill"],
];
const GRAPHIC_PAIRS = [
  ...SURFACES.map((surface) => ["controlBorder", surface]),
  ...TONES.map((tone) => [tone, "border"]),
];

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula gives WCAG's ratio for a known gray", () => {
  expect(getContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))("the %s palette", (_themeName, colors) => {
  test.each(TEXT_PAIRS)("%s on %s has the contrast of text", (color, surface) => {
    expect(getContrast(colors[color], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)("%s on %s has the contrast of a graphic", (color, surface) => {
    expect(getContrast(colors[color], colors[surface])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});
