import type { Page } from "@playwright/test";

import { button, tab } from "./pages";
import type { Member, RunningServer } from "./server";

export const bodyField = (page: Page) => page.getByLabel("Your thoughts");
export const titleField = (page: Page) => page.getByLabel("Title (optional)");
export const entry = (page: Page, heading: string, ending = "") =>
  page.getByRole("button", { name: new RegExp(`^${heading}, .*${ending}$`) });

/** Stores records on the server, as another device would. */
export const put = (
  server: RunningServer,
  { token, user }: Member,
  kind: string,
  records: object[],
) =>
  server.call("PUT", `/${kind}`, {
    token,
    data: {
      records: records.map((record) => ({ ...record, userId: user.id })),
    },
  });

export async function newReflection(page: Page): Promise<void> {
  await tab(page, "Reflect").click();
  await button(page, "New").click();
  await bodyField(page).waitFor();
}

/** Two taps from Home. */
export async function logMood(page: Page, face: string): Promise<void> {
  await button(page, face).click();
  await button(page, "Save").click();
  await button(page, "Save").waitFor({ state: "hidden" });
}

/** Ends a tab with no chance to save. */
export async function crash(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent("crash");
  devtools.send("Page.crash").catch(() => undefined);
  await crashed;
  await page.close();
}
