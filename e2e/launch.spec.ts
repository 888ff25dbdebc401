import { expect, expectAccessible, test } from "./support/fixtures";

test("Home opens for a signed-in member", async ({ page, member: _ }) => {
  await expect(page.getByText("Streak: 0 days")).toBeVisible();
  await expectAccessible(page);
});
