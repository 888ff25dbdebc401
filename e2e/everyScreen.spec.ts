import { randomUUID } from "node:crypto";

import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, newReflection, titleField } from "./support/journal";
import { choosePin, lockScreen } from "./support/lock";
import { button, signInAs, tab } from "./support/pages";
import { newEmail } from "./support/server";

const SIZES = [
  [320, 568, "light"],
  [320, 568, "dark"],
  [390, 844, "light"],
  [390, 844, "dark"],
  [844, 390, "dark"],
  [1280, 800, "light"],
] as const;

/** One check-in on each day of this month so far, and three today. */
function checkIns() {
  const today = new Date();
  const days = [
    ...Array.from({ length: today.getDate() }, (_, day) => day + 1),
    today.getDate(),
    today.getDate(),
  ];
  return days.map((day, i) => ({
    id: randomUUID(),
    mood: [2, 3, 3, 4, 3, 5, 4][i % 7],
    tags: ["sleep"],
    createdAt: new Date(
      today.getFullYear(),
      today.getMonth(),
      day,
    ).toISOString(),
  }));
}

/** The buttons, tabs and choices in sight that are too small for a thumb. */
const smallTargets = (page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        "button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]",
      ),
    ]
      .filter((control) => control.checkVisibility())
      .map((control) => [
        control.ariaLabel ?? control.textContent,
        control.getBoundingClientRect(),
      ])
      .filter(([, { width, height }]) => width < 47.5 || height < 47.5)
      .map(([name]) => name),
  );

const smallText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("body *")]
      .filter(
        (node) =>
          node.checkVisibility() &&
          [...node.childNodes].some((child) => child.nodeValue?.trim()) &&
          parseFloat(getComputedStyle(node).fontSize) < 13,
      )
      .map((node) => node.textContent),
  );

/** Whatever is larger than an icon and filled with a colour that would glare by night. */
const brightShapes = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("body *")]
      .filter((node) => {
        const { width, height } = node.getBoundingClientRect();
        const style = getComputedStyle(node);
        const fill = node.matches("circle")
          ? style.fill
          : style.backgroundColor;
        const [red, green, blue, alpha = 1] =
          fill.match(/[\d.]+/g)?.map(Number) ?? [];
        return (
          node.checkVisibility() &&
          Math.min(width, height) > 32 &&
          alpha * Math.max(red, green, blue) > 110
        );
      })
      .map((node) => node.outerHTML.slice(0, 200)),
  );

for (const [width, height, colorScheme] of SIZES) {
  const touch = width < 1000;
  test.describe(`${width} px, ${colorScheme}`, () => {
    test.use({
      viewport: { width, height },
      colorScheme,
      actionTimeout: 30_000,
      hasTouch: touch,
      isMobile: touch,
    });

    test("every screen is accessible, fits, has targets of 48 px and text of 13, and never glares", async ({
      page,
      server,
    }, { outputDir }) => {
      test.setTimeout(300_000);
      let count = 0;
      async function check(name, sign) {
        await expect(sign.first()).toBeVisible({ timeout: 30_000 });
        // A pressed button's tint takes a moment to settle.
        await page.waitForTimeout(300);
        await page.screenshot({
          path: `${outputDir}/${String(++count).padStart(2, "0")}-${name}.png`,
        });
        await expectAccessible(page);
        expect.soft(await smallTargets(page), name).toEqual([]);
        expect.soft(await smallText(page), name).toEqual([]);
        if (colorScheme === "dark")
          expect.soft(await brightShapes(page), name).toEqual([]);
      }
      const email = newEmail();
      await server.call("PUT", "/moods", {
        ...(await server.signIn(email)),
        data: { records: checkIns() },
      });

      await page.goto(server.url);
      await check("welcome", button(page, "Send code"));
      await button(page, "Privacy").click();
      await check("welcome-privacy", page.getByText("Export and deletion"));
      await button(page, "Close").click();
      await signInAs(page, server, email);
      await check("lock-setup", button(page, "Skip"));
      await choosePin(page);
      await check("home", page.getByText(/Streak: [1-9]/));

      await tab(page, "Breathe").click();
      await check("breathe", button(page, /^Box/));
      await button(page, /^Long exhale/).click();
      await check("paywall", button(page, /^Restore/));
      await button(page, "Close").click();
      await button(page, "Adjust").click();
      await check("adjust", button(page, "Feel the pattern"));
      await button(page, "Feel the pattern").click();
      await check("feel", button(page, "Play one breath"));
      await button(page, "Close").click();
      await button(page, "Guidance").click();
      await check("guidance", page.getByRole("switch", { name: "Soft tones" }));
      await button(page, "Close").click();
      await button(page, "Start").click();
      await check(
        "session",
        page.getByText("Hold", { exact: true }).filter({ visible: true }),
      );
      if (touch) {
        await button(page, "Can't feel it?").click();
        await check("cant-feel-it", button(page, "Try Strong"));
        await button(page, "Close").click();
      }
      await button(page, "Screen dim").click();
      await check("dim", button(page, "Show controls"));
      await button(page, "Show controls").press("Enter");
      await button(page, "End").click();
      await check("end", button(page, "End and save"));
      await button(page, "End and save").click();
      await check("closing", button(page, "Done"));
      if (touch) await button(page, "Yes").click();
      await button(page, "Good").click();
      await check("check-in", button(page, "Save"));
      await button(page, "Save").click();
      await button(page, /^My pace/).click();
      await button(page, /^Buy/).click();
      await button(page, "Adjust").click();
      const exhale = page.getByLabel("Exhale seconds", { exact: true });
      await exhale.scrollIntoViewIfNeeded();
      await check("my-pace", exhale);
      await button(page, "Close").click();

      await tab(page, "Reflect").click();
      await check("reflect-empty", page.getByText(/^Your first reflection/));
      await newReflection(page);
      await titleField(page).fill("After the rain");
      await bodyField(page).fill(
        "A slow walk home. The street was quiet, and for once so was I.",
      );
      await check("editor", button(page, "Done"));
      await button(page, "Done").click();
      await check("reflect", button(page, /^After the rain/));
      await page.getByLabel("Search", { exact: true }).fill("quiet");
      await check("search", page.getByText("quiet", { exact: true }));

      await tab(page, "Sounds").click();
      await check("sounds", button(page, /^Gentle rain/));
      await button(page, /^Gentle rain/).click();
      await check(
        "player",
        page.getByText("Saved offline").filter({ visible: true }),
      );
      await button(page, "Close").click();
      await tab(page, "Home").click();
      await button(page, "Reset").click();
      await button(page, "Sound").click();
      await check("session-sound", page.getByRole("radio", { name: "15 min" }));
      await button(page, "Close").click();
      // A session that has only just begun ends without a question.
      await page.waitForTimeout(5000);
      await button(page, "End").click();
      await button(page, "End and save").click();
      await button(page, "Done").click();
      await button(page, "Low").click();
      await button(page, "Save").click();
      await check("notice", page.getByText("Today: Low"));
      await tab(page, "Insights").click();
      await check(
        "insights",
        page.getByRole("img", { name: /Average mood by day/ }),
      );
      const badge = page.getByRole("listitem", { name: /^30 check-ins/ });
      await badge.scrollIntoViewIfNeeded();
      await check("badges", badge);
      await button(page, "Day by day").click();
      const checkIn = button(page, /^Check-in, /).first();
      await check("month-list", checkIn);
      await checkIn.click();
      await check("edit-check-in", button(page, "Delete check-in"));
      await button(page, "Close").click();
      await button(page, "Settings").click();
      await check("settings", button(page, "Sign out"));
      const theme = page.getByRole("radio", { name: "Clay" });
      await theme.scrollIntoViewIfNeeded();
      await check("settings-middle", theme);
      await button(page, "Sign out").scrollIntoViewIfNeeded();
      await check("settings-end", button(page, "Sign out"));
      await button(page, "Delete account").click();
      await check("delete-account", button(page, "Cancel"));
      await button(page, "Cancel").click();
      await button(page, "Privacy").click();
      await check("privacy", page.getByText("Export and deletion"));
      await page.reload();
      await check("lock", lockScreen(page));
    });
  });
}
