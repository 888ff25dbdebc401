// Makes the committed palettes, images and pulse chart again from their sources.
import { writeFileSync } from "node:fs";

import { generateCycleChart } from "./cycleChart";
import { drawImages } from "./images";
import { generatePalettes } from "./palettes";

async function generate(): Promise<void> {
  writeFileSync(
    "src/ui/styles/palettes.json",
    `${JSON.stringify(generatePalettes(), null, 2)}\n`,
  );
  writeFileSync("docs/images/cycle.svg", generateCycleChart());
  await drawImages();
}

void generate();
