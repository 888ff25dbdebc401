/** Folds full-width forms, and drops the invisible marks that pasted text brings along. */
export function plain(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}

/** The zero of each run of digits that phone keyboards type: Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0x1040, 0x17e0,
];

/** Writes every script's digits in ASCII, and leaves the rest to fail a check. */
export function foldDigits(typed: string): string {
  return plain(typed).replace(/\p{Nd}/gu, (digit) => {
    const point = digit.charCodeAt(0);
    const zero = ZEROS.find((start) => point >= start && point < start + 10);
    return zero === undefined ? digit : String(point - zero);
  });
}

/** A code or PIN as people type it: "123 456", "123-456", "١٢٣٤٥٦". */
export function asciiDigits(typed: string): string {
  return foldDigits(typed).replace(/[\s\p{Pd}]/gu, "");
}
