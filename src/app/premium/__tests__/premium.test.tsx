import { act, screen } from "@testing-library/react-native";

import { DAY_MS } from "@/src/lib/calendar";
import {
  createLocalBilling,
  SLOW_MS,
} from "@/src/services/premium/localBilling";
import { selectSessions } from "@/src/store/records/selectors";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { files } from "@/test/__mocks__/expo-file-system";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  seeButton,
  tap,
  until,
  withApp,
} from "@/test/app";
import { lockScreenPlayer } from "@/test/audio/player";
import { setAppState } from "@/test/device";
import { standIn } from "@/test/standIn";

withApp();
afterEach(() => delete process.env.EXPO_PUBLIC_BILLING_MODE);

const GATED = /^Long exhale, .*, premium/;
const stored = (token) => standIn.call("GET", "/entitlement", { token });
const grant = (token, days) =>
  standIn.call("PUT", "/entitlement", {
    token,
    data: {
      productId: "premium_monthly",
      expiresAt: new Date(Date.now() + days * DAY_MS).toISOString(),
    },
  });

async function openPaywall() {
  const member = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap(GATED);
  await see("Monthly");
  return member;
}

async function skipDays(days) {
  jest.setSystemTime(Date.now() + days * DAY_MS);
  await act(async () => setAppState("active"));
}

test("acceptance check 7: a premium ritual opens the paywall, and plays after a purchase", async () => {
  const { token } = await openPaywall();
  await see(/takes no payment/);
  await tap(/^Supporter, \$9.99 for 30 days/, "radio");
  await tap("Buy");
  await see(/^Long exhale · /);
  await see("Inhale");
  const entitlement = await stored(token);
  expect(entitlement).toMatchObject({
    productId: "premium_supporter",
    status: "active",
  });
  expect((Date.parse(entitlement.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(
    30,
    1,
  );
});

test("a purchase that is cancelled, fails or can't reach the server says so and unlocks nothing", async () => {
  const { token } = await openPaywall();
  for (const [mode, message] of [
    ["cancelled", /was cancelled/],
    ["failed", /didn't go through/],
    ["sideways", /must be one of succeed, cancelled, failed, slow/],
  ]) {
    process.env.EXPO_PUBLIC_BILLING_MODE = mode;
    await tap("Buy");
    await see(message);
  }
  delete process.env.EXPO_PUBLIC_BILLING_MODE;
  await act(async () => setConnected(false));
  await tap("Buy");
  await see(/can't be reached/);
  await tap("Close");
  await seeButton(GATED);
  expect(await stored(token)).toBeNull();
});

test("a slow purchase shows as busy, and starts nothing once the paywall is closed", async () => {
  process.env.EXPO_PUBLIC_BILLING_MODE = "slow";
  const { store } = await openPaywall();
  await tap("Buy");
  expect(screen.getByRole("button", { name: "Buy" })).toBeBusy();
  await tap("Close");
  await pass(SLOW_MS);
  await see("Premium is unlocked.");
  expect(store.getState().breathing.setup).toBeNull();
  expect(screen.queryByRole("button", { name: GATED })).not.toBeOnTheScreen();
});

test("a plan that isn't offered is refused", async () => {
  const api = jest.fn();
  await expect(createLocalBilling(api).purchase("forever")).rejects.toThrow(
    "isn't offered",
  );
  expect(api).not.toHaveBeenCalled();
});

test("Restore finds a purchase made on another device, and says when there is none", async () => {
  const { token } = await openPaywall();
  await tap("Restore");
  await see(/no current purchase/);
  await grant(token, 10);
  await tap("Restore");
  await see(/^Long exhale · /);
});

test("an open paywall goes on to what was tapped when another device buys", async () => {
  const { token } = await openPaywall();
  await pass(1000);
  await grant(token, 10);
  await pass(5000);
  await see(/^Long exhale · /);
});

test("a purchase gives 30 days when the device's clock is 10 days slow", async () => {
  const { token } = await openPaywall();
  const now = Date.now();
  await skipDays(-10);
  await tap("Buy");
  await see(/^Long exhale · /);
  const { expiresAt } = await stored(token);
  expect((Date.parse(expiresAt) - now) / DAY_MS).toBeCloseTo(30, 1);
});

test("a purchase on a device whose date is past its end names the cause", async () => {
  await openPaywall();
  await skipDays(60);
  await tap("Buy");
  await see(/Correct the date/);
});

test("a premium track that the server refuses leads to the paywall, and plays after a purchase", async () => {
  const member = await standIn.signIn();
  await grant(member.token, 10);
  await launchSignedIn(member);
  await tap("Sounds", "tab");
  await seeButton("Pink noise, 1:00 loop, Premium");
  await standIn.fault({ mode: "fail", method: "GET", path: "/entitlement" });
  await standIn.fault({
    mode: "fail",
    path: "/sounds/pink-noise/url",
    times: 1,
    refusal: [403, "premium_required", "This sound needs Premium."],
  });
  await tap(/^Pink noise,/);
  await see("Unlock Pink noise");
  await tap("Close");
  await tap("Pink noise, 1:00 loop, Premium, locked");
  await see("Monthly");
  await tap("Buy");
  await see("Saved offline");
});

test("premium holds offline through its grace, then relocks without cutting off or deleting anything", async () => {
  await launchSignedIn();
  await tap("Sounds", "tab");
  await tap(/^Rain on the roof,/);
  await tap("Buy");
  await see("Saved offline");

  await act(async () => setConnected(false));
  const store = await launchApp();
  await seeButton("Play Rain on the roof");
  await skipDays(32);
  await tap("Settings");
  await see(/with 3 days' grace$/);
  await tap("Back");
  await tap("Play Rain on the roof");
  await until(() => expect(store.getState().sounds.state).toBe("playing"));

  await skipDays(2);
  await pass(5000);
  expect(store.getState().sounds.state).toBe("playing");
  await tap("Pause Rain on the roof");
  await tap("Unlock Rain on the roof");
  await tap("Close");
  await tap("Breathe", "tab");
  await seeButton(GATED);
  expect(files.size).toBe(1);
  expect(selectSessions(store.getState()).length).toBeGreaterThan(0);
});

test("an open screen relocks at the moment when the grace ends", async () => {
  const member = await standIn.signIn();
  await grant(member.token, 120_000 / DAY_MS - 3);
  await launchSignedIn(member);
  await tap("Breathe", "tab");
  await seeButton(/^Long exhale, 4-8\./);
  await pass(120_000);
  expect(screen.getByRole("button", { name: GATED })).toBeOnTheScreen();
});

test("an entitlement comes from the server at launch, and is never the next account's", async () => {
  const member = await standIn.signIn();
  await grant(member.token, 10);
  await launchSignedIn(member);
  await tap("Settings");
  await see(/^Active until/);

  await standIn.fault({ mode: "fail", path: "/entitlement" });
  await launchSignedIn();
  await tap("Sounds", "tab");
  await seeButton("Pink noise, 1:00 loop, Premium, locked");
  expect(lockScreenPlayer()).toBeUndefined();
});
