import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import { openSignedIn } from "./pages";
import { startServer, type Member, type RunningServer } from "./server";

export const test = base.extend<{ member: Member }, { server: RunningServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  /** An uncaught error fails the test. */
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
  /** A new account, with `page` open on Home. */
  member: async ({ page, server }, use) => {
    const member = await server.signIn();
    await openSignedIn(page, server, member);
    await use(member);
  },
});

/** Nothing serious or critical for axe-core on the screen as it is now, and nothing that sticks out sideways. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect
    .soft(
      grave.map(
        ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(" ")}`,
      ),
    )
    .toEqual([]);
  expect(
    await page.evaluate(
      () => document.documentElement.scrollWidth <= innerWidth,
    ),
  ).toBe(true);
}

export { expect };
