import fc from "fast-check";

import { excerpt, headingOf } from "../draft";
import { search } from "../search";

const finds = (query, body, title = "") =>
  search([{ title, body }], query).length === 1;

test.each([
  ["dog river", "Walked the dog by the river"],
  ["River, dog", "Walked the dog by the river"],
  ["川\u3000犬", "犬と川を歩いた"],
  ["cafe", "Café"],
  ["CAFÉ", "cafe"],
  ["café", "cafe\u0301"],
  ["istanbul", "İstanbul"],
  ["strasse", "Straße"],
  ["lodz", "Łódź"],
  ["οδοσ", "ΟΔΌΣ"],
  ["didn't", "didn’t"],
  ["مرحبا", "مَرْحَبًا"],
  ["ｶﾞﾗｽ", "ガラス"],
  [" tea ", "tea"],
  ["slow  walk", "a slow walk"],
  ["slow walk", "a slow\r\nwalk"],
  ["slow\twalk", "a slow \u00a0walk"],
  ["\u200fslow walk\u200b", "a slow wa\u00adlk"],
  ["100%", "100% sure"],
  ["(", "a (small) thing"],
  ["*", "2 * 3"],
])("%j finds %j", (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ["%", "anything"],
  ["a*", "aaa"],
  ["a.c", "abc"],
  ["(a|b)", "a"],
  ["か", "が"],
  ["하", "한"],
])("%j doesn't find %j", (query, text) =>
  expect(finds(query, text)).toBe(false),
);

test("every word must be there, in the title or the body", () => {
  expect(
    ["river", "walk", "walk river", "river cat", "riverwalk"].map((query) =>
      finds(query, "walk", "River"),
    ),
  ).toEqual([true, true, true, false, false]);
});

test("any of an entry's words find it, in any order", () => {
  const cases = fc
    .array(fc.string({ unit: "grapheme" }))
    .chain((words) => fc.tuple(fc.constant(words), fc.shuffledSubarray(words)));
  fc.assert(
    fc.property(cases, ([all, some]) => finds(some.join(" "), all.join(" "))),
  );
});

test("any word finds the entry that holds it", () => {
  const text = fc.string({ unit: "grapheme" });
  fc.assert(
    fc.property(text, text, text, (before, word, after) =>
      finds(word, `${before} ${word} ${after}`),
    ),
  );
});

test("an entry is named by its title, or else by how it begins", () => {
  expect(headingOf({ title: "River", body: "Walked." })).toBe("River");
  expect(headingOf({ title: " ", body: "\nWalked\n\nfar." })).toBe(
    "Walked far.",
  );
  expect(headingOf({ title: "", body: "" })).toBe("Untitled");
  expect(excerpt("🌊".repeat(200))).toBe(`${"🌊".repeat(80)}…`);
});
