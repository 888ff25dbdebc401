import type { Page } from "@playwright/test";

import { expect } from "./fixtures";
import { button, setVisibility } from "./pages";

export const PIN = "4781";

export const lockScreen = (page: Page) =>
  page.getByRole("heading", { name: "Locked" });
export const pinField = (page: Page) => page.getByLabel("PIN", { exact: true });

export async function leaveAndReturn(page: Page): Promise<void> {
  await setVisibility(page, "hidden");
  await setVisibility(page, "visible");
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  await pinField(page).fill(pin);
  await pinField(page).press("Enter");
}

export async function choosePin(page: Page): Promise<void> {
  await page.getByLabel("New PIN").fill(PIN);
  await page.getByLabel("Confirm PIN").fill(PIN);
  await button(page, "Turn on lock").click();
}

/** From a tab, through Settings and back. */
export async function lockAtOnce(page: Page): Promise<void> {
  await button(page, "Settings").click();
  await page.getByRole("switch", { name: "App lock" }).click();
  await choosePin(page);
  await page.getByRole("radio", { name: "0 min" }).click();
  await enterPin(page, PIN);
  await expect(page.getByText("Locks as soon as you leave")).toBeVisible();
  await button(page, "Back").click();
}
