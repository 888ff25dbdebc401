import { chromium } from "@playwright/test";

import { EMBLEM_RINGS } from "../../src/ui/emblem";
import { SEEDS } from "../../src/ui/styles/seeds";
import { launchOptions } from "../browser.mjs";

/** `share` is how much of the side the emblem takes. Android may crop an adaptive icon to 61%. */
const IMAGES = [
  {
    name: "icon",
    side: 1024,
    share: 0.8,
    color: SEEDS.Tide,
    ground: "#FAF5EC",
  },
  {
    name: "emblem",
    side: 1024,
    share: 0.6,
    color: SEEDS.Tide,
    ground: "transparent",
  },
  {
    name: "notification",
    side: 96,
    share: 0.9,
    color: "#FFFFFF",
    ground: "transparent",
  },
];

export async function drawImages(folder: string): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const { name, side, share, color, ground } of IMAGES) {
    const rings = EMBLEM_RINGS.map(
      ({ r, opacity }) =>
        `<circle cx="50" cy="50" r="${r * share}" opacity="${opacity}" fill="${color}"/>`,
    );
    await page.setViewportSize({ width: side, height: side });
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg viewBox="0 0 100 100" style="display:block">${rings.join("")}</svg>`,
    );
    await page.screenshot({
      path: `${folder}/${name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}
