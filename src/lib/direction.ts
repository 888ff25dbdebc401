const LETTER = /\p{L}/u;
/** The blocks of Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms, and those beyond the first plane. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** The way that a text runs, which is its first letter's. */
export function directionOf(text: string): "ltr" | "rtl" {
  return RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? "") ? "rtl" : "ltr";
}

/** A member's words for use inside one of our sentences, where each keeps its own direction. */
export function isolated(words: string): string {
  return RIGHT_TO_LEFT.test(words) ? `\u2068${words}\u2069` : words;
}
