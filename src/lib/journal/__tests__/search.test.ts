import fc from "fast-check";

import { excerpt, headingOf } from "../draft";
import { passageOf, search } from "../search";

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
  ['"the river"', "Down by the river at dusk"],
  ["heron?", "A heron stood there."],
  ["« héron » !", "Un héron."],
  ["¿(garza)…", "una garza"],
  ["「川」。", "犬と川を歩いた"],
  ["كتاب؟", "این کتاب خوب است"],
  ["کتاب", "هذا كتاب"],
  ["علی", "علي"],
  ["مدرسه", "مدرسة"],
  ["احمد", "أحمـــد"],
  ["خانه", "خانۀ"],
  ["۱۴۰۵", "١٤٠٥"],
])("%j finds %j", (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ["%", "anything"],
  ["a*", "aaa"],
  ["a.c", "abc"],
  ["?", "anything"],
  ["100%", "100 days"],
  ["كتاب", "كباب"],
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

const passage = (query, body, title = "") => {
  const found = passageOf({ title, body }, query);
  return found && `${found.before}[${found.match}]${found.after}`;
};

test.each([
  ["river", "Down by the River.", "Down by the [River]."],
  [
    "the heron?",
    "The day began badly and got worse, until\n\na heron rose.",
    "…and got worse, until a [heron] rose.",
  ],
  [
    "cafe",
    "Große  Straße, cafe\u0301 au lait",
    "Große Straße, [cafe\u0301] au lait",
  ],
  ["stras", "Straße", "[Straß]e"],
  ["🌊", "ﬁne 🌅🌊🌅", "ﬁne 🌅[🌊]🌅"],
  ["كتاب", "این کِتاب خوب است!", "این [کِتاب] خوب است!"],
  ["x", `x${"🌊".repeat(200)}`, `[x]${"🌊".repeat(120)}…`],
])("%j shows its passage of %j as written", (query, body, shown) =>
  expect(passage(query, body)).toBe(shown),
);

test("a passage is found after text that folds longer or shorter", () => {
  for (const filler of ["ß", "e\u0301\u0301", " \n"])
    expect(passage("heron", `${filler.repeat(2000)} Heron.`)).toMatch(
      /\[Heron\]\.$/,
    );
});

test("there is no passage without a query, or where only the title matches", () => {
  expect(passage(" ", "Walked.")).toBeNull();
  expect(passage("river", "Walked.", "River\nbank")).toBeNull();
});

test("a passage marks the word wherever it stands, and splits no character", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 500, size: "max" });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const body = `${before} Ǆé🌊ßq ${after}`;
      const found = passageOf({ title: "", body }, "dze🌊ssq");
      expect(found.match).toBe("Ǆé🌊ßq");
      expect((found.before + found.after).isWellFormed()).toBe(true);
    }),
    { seed: 21 },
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
