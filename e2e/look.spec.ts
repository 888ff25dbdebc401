import {
  aMood,
  aReflection,
  several,
} from "../server/__tests__/support/records";
import { localDateOf } from "../src/lib/calendar";
import { expect, expectAccessible, test } from "./support/fixtures";
import {
  bodyField,
  logMood,
  newReflection,
  put,
  titleField,
} from "./support/journal";
import { button, openSignedIn, tab } from "./support/pages";

const PERSIAN = "امروز کتاب خوبی خواندم!";

const heightOf = async (locator) => (await locator.boundingBox()).height;
const fontSizeOf = (locator) =>
  locator.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

test("Home shows today's latest check-in, and not yesterday's", async ({
  page,
  server,
}) => {
  const member = await server.signIn();
  const yesterday = new Date(Date.now() - 25 * 3_600_000);
  await put(server, member, "moods", [
    aMood({
      localDate: localDateOf(yesterday),
      createdAt: yesterday.toISOString(),
    }),
  ]);
  await openSignedIn(page, server, member);
  await expect(page.getByText(/^Streak: /)).toBeVisible();
  await expect(page.getByText(/^Today: /)).toBeHidden();
  await logMood(page, "Okay");
  await expect(page.getByText("Today: Okay")).toBeVisible();
  await logMood(page, "Great");
  await expect(page.getByText("Today: Great")).toBeVisible();
  await expect(button(page, "Reset now")).toBeHidden();
});

test("saving Low offers Reset in a notice that covers and moves nothing", async ({
  page,
  member: _,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const others = [
    page.getByRole("heading", { name: "Home" }),
    button(page, "Settings"),
    button(page, "Reset"),
  ];
  const boxes = () => Promise.all(others.map((each) => each.boundingBox()));
  const before = await boxes();
  await logMood(page, "Low");
  const notice = page
    .getByRole("status")
    .filter({ hasText: "Check-in saved." });
  const place = await notice.boundingBox();
  expect(await boxes()).toEqual(before);
  expect(before.filter((box) => overlap(box, place))).toEqual([]);
  await expectAccessible(page);

  await notice.getByRole("button", { name: "Reset" }).tap();
  await expect(button(page, "Pause")).toBeVisible();
});

test("a notice ends on time however often the screen changes", async ({
  page,
  member: _,
}) => {
  await logMood(page, "Good");
  const notice = page.getByText("Check-in saved.");
  await expect(notice).toBeVisible();
  await expect(async () => {
    await tab(page, "Reflect").tap();
    await tab(page, "Home").tap();
    expect(await notice.count()).toBe(0);
  }).toPass({ intervals: [400], timeout: 10_000 });
});

test("the editor takes the cursor, grows and shrinks with the text, and counts only near a limit", async ({
  page,
  member: _,
}) => {
  await newReflection(page);
  const body = bodyField(page);
  await expect(body).toBeFocused();
  await expect(page.getByText(/ \/ (80|10,000)/)).toBeHidden();
  const empty = await heightOf(body);

  await body.fill("A line.\n".repeat(60));
  await page.keyboard.type("More\n\n\nand the last");
  expect(
    await body.evaluate(
      (node) => node.scrollHeight - node.clientHeight + node.scrollTop,
    ),
  ).toBe(0);
  // The page has followed the cursor.
  const { y, height } = await body.boundingBox();
  const footer = await button(page, "Done").boundingBox();
  expect(Math.abs(y + height - footer.y)).toBeLessThan(100);

  await body.fill("Short.");
  expect(await heightOf(body)).toBe(empty);
  await titleField(page).fill("t".repeat(70));
  await expect(page.getByText("70 / 80")).toBeVisible();
  await button(page, "Done").tap();
  await button(page, /^ttt/).tap();
  await expect(body).toHaveValue("Short.");
  await expect(body).not.toBeFocused();
});

test("search shows the passage that matched, and right-to-left text runs its own way", async ({
  page,
  server,
}) => {
  const member = await server.signIn();
  await put(server, member, "reflections", [
    aReflection({
      title: "Walk",
      body: `${"The path went on. ".repeat(200)}Then a Heron rose from the river.`,
    }),
    aReflection({ title: "", body: PERSIAN }),
  ]);
  await put(server, member, "moods", [
    aMood({ localDate: localDateOf(new Date()), note: PERSIAN }),
  ]);
  await openSignedIn(page, server, member);
  const persian = page.getByText(PERSIAN).filter({ visible: true });
  async function expectRightToLeft() {
    await expect(persian).toHaveCSS("direction", "rtl");
    await expect(persian).toHaveCSS("text-align", "right");
  }

  await tab(page, "Reflect").tap();
  await expectRightToLeft();
  const search = page.getByLabel("Search", { exact: true });
  await search.fill("heron?");
  await expect(page.getByText("Heron", { exact: true })).toBeInViewport();
  await expect(
    page.getByText(/^….*Then a Heron rose from the river\.$/),
  ).toBeVisible();
  await expect(persian).toBeHidden();
  await search.fill("كتاب");
  await expect(page.getByText("کتاب", { exact: true })).toBeVisible();
  await persian.tap();
  await expect(bodyField(page)).toHaveCSS("direction", "rtl");
  await expect(bodyField(page)).toHaveCSS("text-align", "start");
  await button(page, "Done").tap();

  await tab(page, "Insights").tap();
  await expect(button(page, /^Check-in, /).getByText(PERSIAN)).toHaveCSS(
    "direction",
    "rtl",
  );
});

test("Insights fetches as it opens, leads with the chart, and has the days one tap away at their own times", async ({
  page,
  server,
  member,
}) => {
  await expect(page.getByText("Streak: 0 days")).toBeVisible();
  const localDate = localDateOf(new Date());
  await put(
    server,
    member,
    "moods",
    several(12, () =>
      aMood({
        localDate,
        createdAt: `${localDate}T00:20:00.000Z`,
        utcOffsetMin: 345,
      }),
    ),
  );
  await tab(page, "Insights").tap();
  await expect(
    page.getByRole("img", { name: /Average mood by day/ }),
  ).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole("listitem", { name: /^Average mood: / }),
  ).toBeInViewport();
  await button(page, "Day by day").tap();
  await expect(button(page, /^Check-in, .*6:05/).first()).toBeInViewport({
    ratio: 1,
  });
});

test("text follows the browser's font size, and never goes under 13 px", async ({
  page,
  member: _,
}) => {
  const browser = await page.context().newCDPSession(page);
  const setFontSize = (standard) =>
    browser.send("Page.setFontSizes", { fontSizes: { standard } });
  await newReflection(page);
  const texts = [
    page.getByRole("heading", { name: "Mood" }),
    bodyField(page),
    page.getByText("Done", { exact: true }),
  ];
  const sizes = () => Promise.all(texts.map(fontSizeOf));
  const usual = await sizes();
  await setFontSize(24);
  await expect.poll(sizes).toEqual(usual.map((size) => size * 1.5));
  await setFontSize(9);
  await expect.poll(sizes).toEqual([13, 13, 13]);
});

test("at 200% zoom the tabs' icons are whole and apart, and no name is cut short", async ({
  page,
  member: _,
}) => {
  for (const width of [160, 195, 320]) {
    await page.setViewportSize({ width, height: 422 });
    await expect(page.getByRole("tablist").getByText("Insights")).toHaveCount(
      width < 300 ? 0 : 1,
    );
    const spilling = await page
      .getByRole("tab")
      .evaluateAll(
        (tabs) =>
          tabs.filter((each) =>
            [...each.children].some(
              (part) => part.scrollWidth > each.clientWidth + 1,
            ),
          ).length,
      );
    expect(spilling).toBe(0);
  }
});
