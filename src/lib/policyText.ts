export interface PolicyBlock {
  heading: boolean;
  text: string;
}

/** PRIVACY.md's headings and paragraphs, between its title and the rule above its reference tables. */
export function readPolicy(markdown: string): PolicyBlock[] {
  const [prose = ""] = markdown.replace(/\r|\*\*/g, "").split("\n---\n");
  return prose
    .trim()
    .split("\n\n")
    .slice(1)
    .map((text) => ({
      heading: text.startsWith("#"),
      text: text.replace(/^#+/, "").replace(/\s+/g, " ").trim(),
    }));
}
