export interface PolicyBlock {
  heading: boolean;
  text: string;
}

const cellsOf = (row: string): string[] =>
  row
    .split("|")
    .slice(1, -1)
    .map((cell) => cell.trim());

function paragraphsOf(block: string): string[] {
  if (block.startsWith("- ")) return block.split(/^- /m).slice(1);
  if (!block.startsWith("|")) return [block];
  return block
    .split("\n")
    .slice(2)
    .map((row) => cellsOf(row).join(": "));
}

/** PRIVACY.md, below its title, as headings and plain paragraphs. A list's item or a table's row is a paragraph. */
export function readPolicy(markdown: string): PolicyBlock[] {
  return markdown
    .replace(/\r|\*\*|`/g, "")
    .trim()
    .split("\n\n")
    .slice(1)
    .flatMap(paragraphsOf)
    .map((text) => ({
      heading: text.startsWith("#"),
      text: text.replace(/^#+/, "").replace(/\s+/g, " ").trim(),
    }));
}
