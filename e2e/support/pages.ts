import type { Locator, Page } from "@playwright/test";

import type { Member, RunningServer } from "./server";

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });
export const tab = (page: Page, name: string): Locator =>
  page.getByRole("tab", { name });

/** A headless tab never hides by itself, so it is told what a browser would tell it. */
export function setVisibility(
  page: Page,
  state: "hidden" | "visible",
): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

/** Opens Home in a browser on which `member` signed in earlier. */
export async function openSignedIn(
  page: Page,
  server: RunningServer,
  member: Member,
): Promise<void> {
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (text) => localStorage.setItem("credentials", text),
    JSON.stringify(member),
  );
  await page.goto(server.url);
  await tab(page, "Home").waitFor();
}

/** Goes through Welcome. */
export async function signInAs(
  page: Page,
  server: RunningServer,
  email: string,
): Promise<void> {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await button(page, "Send code").click();
  await page
    .getByLabel("Code", { exact: true })
    .fill(await server.codeFor(email));
  await button(page, "Sign in").waitFor({ state: "hidden" });
}
