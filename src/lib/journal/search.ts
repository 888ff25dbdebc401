/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Japanese voicing marks make other letters, and stay. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;

/** Letters and their plain forms, where Unicode doesn't take them apart. Phone keyboards also curl quotes. */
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
  // Arabic, Persian and Urdu keyboards each have their own kaf, yeh, heh and digits.
  "\u06a9": "\u0643",
  "\u06cc": "\u064a",
  "\u0649": "\u064a",
  "\u0629": "\u0647",
  "\u06be": "\u0647",
  "\u06c1": "\u0647",
  "\u06d5": "\u0647",
  "\u0671": "\u0627",
  ...Object.fromEntries(
    [..."٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹"].map((digit, at) => [digit, String(at % 10)]),
  ),
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** Soft hyphens, joiners and direction marks, which pasted text brings along, and the stroke that stretches an Arabic word. */
const INVISIBLE = /[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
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

const BETWEEN_WORDS = /[ ,;、،؛。]/;
/** Quotes, brackets and stops. The signs that can belong to a word, as in "100%" and "#work", are left. */
const PUNCTUATION = /(?![%#@&*])\p{P}/u;

function withoutPunctuation(word: string): string {
  const letters = [...word];
  const inWord = letters.map((letter) => !PUNCTUATION.test(letter));
  return letters
    .slice(inWord.indexOf(true), inWord.lastIndexOf(true) + 1)
    .join("");
}

/** A query's folded words, without the punctuation around them. Punctuation alone is searched for as it is. */
function wordsOf(query: string): string[] {
  const typed = foldForSearch(query).split(BETWEEN_WORDS).filter(Boolean);
  const words = typed.map(withoutPunctuation).filter(Boolean);
  return [...new Set(words.length > 0 ? words : typed)];
}

/** The entries that hold every word of the query, in any order. */
export function search<T extends Searchable>(entries: T[], query: string): T[] {
  const words = wordsOf(query);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = searchTextOf(entry);
    return words.every((word) => text.includes(word));
  });
}

/** Where in `text` the character at `foldedIndex` of its folded form came from. Folding changes lengths, so it is found by halving. */
function indexBeforeFolding(text: string, foldedIndex: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (foldForSearch(text.slice(0, middle + 1)).length > foldedIndex)
      high = middle;
    else low = middle + 1;
  }
  return /[\udc00-\udfff]/.test(text.charAt(low)) ? low - 1 : low;
}

const STEP = 200;

/** The start and end in `body` of a folded word. Halving folds its text many times over, so the right stretch is found first. */
function placeOf(
  word: string,
  body: string,
  lookFrom: number,
): [number, number] | null {
  // Written with its marks, a word may be several times as long.
  const overlap = 40 + 4 * word.length;
  for (let from = lookFrom; from < body.length; from += STEP) {
    if (!foldForSearch(body.slice(from, from + STEP + overlap)).includes(word))
      continue;
    const stretch = body.slice(from, from + STEP + 2 * overlap);
    const at = foldForSearch(stretch).indexOf(word);
    if (at < 0) continue;
    const inBody = (index: number): number =>
      from + indexBeforeFolding(stretch, at + index);
    const last = inBody(word.length - 1);
    // One letter may fold to two, and a match may end between them.
    const afterLast =
      last + String.fromCodePoint(body.codePointAt(last)!).length;
    return [inBody(0), Math.max(inBody(word.length), afterLast)];
  }
  return null;
}

export interface Passage {
  /** Begins with "…" unless it is the start of the body. */
  before: string;
  match: string;
  after: string;
}

const CHARACTERS_BEFORE = 24;
const CHARACTERS_AFTER = 120;

const lettersOf = (text: string): string[] => [...text.replace(/\s+/g, " ")];

function leadIn(text: string): string {
  const letters = lettersOf(text.trimStart());
  if (letters.length <= CHARACTERS_BEFORE) return letters.join("");
  const last = letters.slice(-CHARACTERS_BEFORE).join("");
  return `…${last.slice(last.indexOf(" ") + 1)}`;
}

/** The part of an entry's body around the query's longest word in it, as it was written. Null if the body has none. */
export function passageOf(entry: Searchable, query: string): Passage | null {
  const words = wordsOf(query).sort((a, b) => b.length - a.length);
  if (words.length === 0) return null;
  const text = searchTextOf(entry);
  const foldedBody = text.slice(text.indexOf("\n") + 1);
  const word = words.find((each) => foldedBody.includes(each));
  if (!word) return null;

  const { body } = entry;
  // Folding seldom lengthens a text, so the word is usually at its folded place or a little after.
  const near = Math.max(0, foldedBody.indexOf(word) - STEP / 2);
  const place = placeOf(word, body, near) ?? placeOf(word, body, 0);
  if (!place) return null;
  const [start, end] = place;
  const rest = lettersOf(body.slice(end, end + 4 * CHARACTERS_AFTER));
  return {
    before: leadIn(body.slice(0, start)),
    match: body.slice(start, end),
    after:
      rest.slice(0, CHARACTERS_AFTER).join("") +
      (rest.length > CHARACTERS_AFTER ? "…" : ""),
  };
}
