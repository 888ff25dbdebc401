import { chromium } from "@playwright/test";

import { EMBLEM_RINGS } from "../../src/ui/emblem";
import { SEEDS } from "../../src/ui/styles/seeds";
import { launchOptions } from "../browser.mjs";

/** `share` is how much of the side the emblem takes. Android may crop an adaptive icon to 61%. */
const IMAGES = [
  {
    name: "assets/images/icon",
    side: 1024,
    share: 0.8,
    color: SEEDS.Tide,
    ground: "#FAF5EC",
  },
  {
    name: "assets/images/emblem",
    side: 1024,
    share: 0.6,
    color: SEEDS.Tide,
    ground: "transparent",
  },
  {
    name: "assets/images/notification",
    side: 96,
    share: 0.9,
    color: "#FFFFFF",
    ground: "transparent",
  },
  // A launcher may crop a web app's icon to a circle of 80%.
  ...[180, 192, 512].map((side) => ({
    name: `public/icons/${side}`,
    side,
    share: 0.76,
    color: SEEDS.Tide,
    ground: "#FAF5EC",
  })),
];

export async function drawImages(): Promise<void> {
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
      path: `${name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}
