import { expect, expectAccessible, test } from "./support/fixtures";
import { button, tab } from "./support/pages";

const rows = (page) => button(page, /breaths? a minute\./);
const boxesOf = (locator) =>
  locator.evaluateAll((all) =>
    all.map((element) => element.getBoundingClientRect().toJSON()),
  );

for (const [width, height, inView] of [
  [390, 844, 5],
  [320, 568, 2],
  [844, 390, 2],
  [568, 320, 2],
]) {
  test(`at ${width} × ${height}, Breathe shows ${inView} rituals, and a tap moves none`, async ({
    page,
    member: _,
  }) => {
    await page.setViewportSize({ width, height });
    await tab(page, "Breathe").tap();
    await button(page, /^Sigh/).waitFor();
    await expect(rows(page).nth(inView - 1)).toBeInViewport({ ratio: 1 });
    await expect(button(page, "Start")).toBeInViewport({ ratio: 1 });
    const before = await boxesOf(rows(page));
    await rows(page).nth(1).tap();
    await expect(rows(page).nth(1)).toHaveAccessibleName(/chosen/);
    expect(await boxesOf(rows(page))).toEqual(before);
  });
}

// 195 × 422 is a phone at 200% zoom, and 640 × 400 a laptop.
for (const [width, height] of [
  [320, 568],
  [844, 390],
  [195, 422],
  [640, 400],
]) {
  test(`at ${width} × ${height}, the circle is whole and the controls are in view`, async ({
    page,
    member: _,
  }) => {
    await page.setViewportSize({ width, height });
    await button(page, "Reset").tap();
    await expect(page.getByTestId("outline")).toBeInViewport({ ratio: 1 });
    for (const name of ["Pause", "Screen dim", "Guidance", "End"])
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
}

test("Back from Feel the pattern returns to the list", async ({
  page,
  member: _,
}) => {
  await tab(page, "Breathe").tap();
  await button(page, "Adjust").tap();
  await expectAccessible(page);
  await button(page, "Feel the pattern").tap();
  await expect(button(page, "Play one breath")).toBeVisible();
  await page.goBack();
  await expect(button(page, "Start")).toBeVisible();
});

test("the Sigh's circle stops at three-quarters, and the second sip fills it", async ({
  page,
  member: _,
}) => {
  const scales = () =>
    page.getByTestId("breath").evaluate((circle) =>
      circle
        .getAnimations()[0]
        .effect.getKeyframes()
        .map(({ transform }) => new DOMMatrix(transform).a),
    );
  await tab(page, "Breathe").tap();
  await button(page, /^Sigh/).tap();
  await button(page, "Start").tap();
  // Empty lungs are 0.56 of the full size.
  for (const move of [
    [0.56, 0.89],
    [0.89, 1],
    [1, 0.56],
  ])
    await expect
      .poll(scales, { intervals: [100] })
      .toEqual(move.map((scale) => expect.closeTo(scale)));
});

test("a track can be chosen without leaving the session", async ({
  page,
  member: _,
}) => {
  await button(page, "Reset").tap();
  await button(page, "Sound").tap();
  await page.getByRole("radio", { name: "Gentle rain" }).tap();
  await expect(button(page, "Pause Gentle rain")).toBeVisible();
  await button(page, "Close").tap();
  await expect(button(page, "Pause")).toBeVisible();
});
