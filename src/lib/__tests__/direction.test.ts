import { directionOf, isolated } from "../direction";

test.each([
  ["امروز روز خوبی بود!", "rtl"],
  ["🌊 12, «שלום» world", "rtl"],
  ["𞤀𞤣𞤤𞤢𞤥", "rtl"],
  ["Read کتاب today", "ltr"],
  ["犬と川", "ltr"],
  ["۱۲ 🌊", "ltr"],
  ["", "ltr"],
])("%j runs %s", (text, direction) =>
  expect(directionOf(text)).toBe(direction),
);

test("only words with right-to-left letters are isolated in a sentence", () => {
  expect(isolated("River!")).toBe("River!");
  expect(isolated("سلام!")).toBe("\u2068سلام!\u2069");
});
