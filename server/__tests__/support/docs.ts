import { readFileSync } from "node:fs";
import { join } from "node:path";

import { ROOT } from "./command";

export const readDoc = (page: string) =>
  readFileSync(join(ROOT, "docs", page), "utf8");

/** The code blocks under one heading of a page, so that tests run the very steps that it gives. */
export function stepsIn(page: string, heading: string) {
  const section = readDoc(page)
    .split(/^#{2,} /m)
    .find((text) => text.startsWith(`${heading}\n`));
  return [...section!.matchAll(/^```\w+\n(.*?)^```/gms)].map(
    ([, code]) => code!,
  );
}
