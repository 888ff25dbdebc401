import type { Page } from "@playwright/test";

import { button, tab } from "./pages";

export const bodyField = (page: Page) => page.getByLabel("Your thoughts");
export const titleField = (page: Page) => page.getByLabel("Title (optional)");
export const entry = (page: Page, heading: string, ending = "") =>
  page.getByRole("button", { name: new RegExp(`^${heading}, .*${ending}$`) });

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
