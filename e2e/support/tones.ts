import type { Page } from "@playwright/test";

import { button, setVisibility, tab } from "./pages";

/** Keeps the audio element that last played as `audio`, the lock screen's buttons as `remote`, and can stop the page's timers. */
const WATCH = `(() => {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call((window.audio = this));
  };
  window.remote = {};
  navigator.mediaSession.setActionHandler = (action, handler) => (remote[action] = handler);

  const [set, clear] = [setTimeout, clearTimeout];
  const overdue = new Map();
  let stopped = false;
  window.setTimeout = (callback, ms, ...args) => {
    const fire = () => callback(...args);
    const id = set(() => (stopped ? overdue.set(id, fire) : fire()), ms);
    return id;
  };
  window.clearTimeout = (id) => (overdue.delete(id), clear(id));
  window.stopTimers = (stop) => {
    stopped = stop;
    if (!stop) for (const [id, fire] of overdue) overdue.delete(id) && fire();
  };
})()`;

/** Call before the page loads. */
export async function watchTones(page: Page): Promise<void> {
  await page.addInitScript(WATCH);
}

/** As a locked Android phone: hidden, and no timer fires until it is unlocked. */
export async function setLocked(page: Page, locked: boolean): Promise<void> {
  await page.evaluate(`stopTimers(${locked})`);
  await setVisibility(page, locked ? "hidden" : "visible");
}

/** Flips one of Guidance's switches, and leaves the Breathe list open. */
export async function flipInGuidance(page: Page, name: string): Promise<void> {
  await tab(page, "Breathe").tap();
  await button(page, "Guidance").tap();
  await page.getByRole("switch", { name }).tap();
  await button(page, "Close").tap();
}

export async function endSession(page: Page): Promise<void> {
  await button(page, "End").tap();
  await button(page, "End and save").tap();
}
