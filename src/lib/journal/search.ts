/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Japanese voicing marks make other letters, and stay. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;

/** What Unicode doesn't take apart, and the quotes that phone keyboards curl. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** Soft hyphens, joiners and direction marks, which pasted text brings along. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Any white space but a single plain space. */
const SPACING = /\s{2,}|[^\S ]/g;

/** Text without case, accents or spacing. A search compares this as plain text, so no character is special. */
function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(INVISIBLE, "")
    .replace(SPACING, " ")
    .replace(NOT_PLAIN, (letter) => PLAIN[letter] ?? letter)
    .normalize("NFC");
}

interface Searchable {
  title: string;
  body: string;
}

const folded = new WeakMap<Searchable, string>();

/** Worked out once for each entry. */
export function searchTextOf(entry: Searchable): string {
  let text = folded.get(entry);
  if (text === undefined) {
    text = `${foldForSearch(entry.title)}\n${foldForSearch(entry.body)}`;
    folded.set(entry, text);
  }
  return text;
}

const BETWEEN_WORDS = /[ ,;、،]/;

/** The entries that hold every word of the query, in any order. */
export function search<T extends Searchable>(entries: T[], query: string): T[] {
  const words = [...new Set(foldForSearch(query).split(BETWEEN_WORDS))].filter(
    Boolean,
  );
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = searchTextOf(entry);
    return words.every((word) => text.includes(word));
  });
}
