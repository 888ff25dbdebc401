// Makes the committed palettes, tones, images and pulse chart again from their sources.
import { writeFileSync } from "node:fs";

import { generateCycleChart } from "./cycleChart";
import { drawImages } from "./images";
import { generatePalettes } from "./palettes";
import { generateTones } from "./tones";

async function generate(): Promise<void> {
  writeFileSync(
    "src/ui/styles/palettes.json",
    `${JSON.stringify(generatePalettes(), null, 2)}\n`,
  );
  writeFileSync("docs/images/cycle.svg", generateCycleChart());
  for (const [name, wav] of await generateTones())
    writeFileSync(`assets/tones/${name}.wav`, wav);
  await drawImages("assets/images");
}

void generate();
