import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import {
  SecurityLevel,
  sensor,
} from "@/test/__mocks__/expo-local-authentication";
import { appSwitcher } from "@/test/__mocks__/expo-screen-capture";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import {
  launchApp,
  launchSignedIn,
  see,
  signInAs,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";

import { goOnline, rowsOf } from "@/test/account";
import {
  enterPin,
  expectLocked,
  expectOpen,
  forgetPin,
  goTo,
  launchWithLock,
  leaveFor,
  PIN,
} from "@/test/lock";

import keptTimeout from "./samples/kept-timeout-1.json";

withApp();

async function firstSignIn(email = `${randomUUID()}@example.com`) {
  await launchApp();
  await signInAs(email);
  await see("Keep your journal private");
  return email;
}

async function choosePin(pin, again = pin, submit = "Turn on lock") {
  await type("New PIN", pin);
  await type("Confirm PIN", again);
  await tap(submit);
}

describe("Lock setup", () => {
  test("follows an account's first sign-in here, and no later one", async () => {
    const email = await firstSignIn();
    await tap("Skip");
    await tap("Settings");
    await tap("Sign out");
    await signInAs(email);
    await expectOpen();
    await leaveFor(600_000);
    await expectOpen();
    expect(appSwitcher.hidden).toBe(false);
    await tap("Settings");
    await tap("Sign out");
    await signInAs(`other-${email}`);
    await see("Keep your journal private");
  });

  test("is offered again after Forgot PIN, which asks first", async () => {
    const email = await firstSignIn();
    await choosePin(PIN);
    await expectOpen();
    await goOnline(false);
    await launchApp();
    await tap("Forgot PIN");
    await see(/Signing in again needs a connection/);
    await see("This device is offline now.");
    await tap("Cancel");
    await expectLocked();

    await goOnline(true);
    await forgetPin();
    await signInAs(email);
    await choosePin("99887");
    await expectOpen();
    await launchApp();
    await type("PIN", "99887");
    await expectOpen();
  });

  test("keeps the forgotten lock's timeout, for the lock that replaces it alone", async () => {
    const { user } = await launchWithLock(0);
    await leaveFor(1);
    await forgetPin();
    await see(/Sign in again to set a new PIN/);
    await launchApp();
    await signInAs(user.email);
    await choosePin(PIN);
    await expectOpen();
    await leaveFor(1);
    await expectLocked();
    expect(rowsOf(user).has("lockTimeout")).toBe(false);
  });

  test("takes a kept timeout as 0.3.0 stored it", async () => {
    const { user } = await launchSignedIn();
    for (const [key, text] of Object.entries(keptTimeout))
      rowsOf(user).set(key, text);
    await tap("Settings");
    await tap("App lock", "switch");
    await choosePin(PIN);
    await see("Locks after 5 minutes away");
  });

  test("takes 4 to 6 digits, entered twice", async () => {
    await firstSignIn();
    for (const pin of ["123", "1234567", "12a4"]) {
      await choosePin(pin);
      await see("A PIN is 4 to 6 digits.");
    }
    await choosePin("123456", "123465");
    await see("The two PINs don't match.");
    expect(keychain.has("lock")).toBe(false);

    await choosePin("123456");
    await expectOpen();
    await launchApp();
    await enterPin("123456");
    await expectOpen();
  });

  test.each(["SECRET", "BIOMETRIC_WEAK"])(
    "offers no biometrics on a device whose level is %s",
    async (level) => {
      sensor.level = SecurityLevel[level];
      await firstSignIn();
      await type("New PIN", PIN);
      expect(screen.queryByText("Use biometrics")).not.toBeOnTheScreen();
    },
  );
});

describe("biometrics", () => {
  beforeEach(() => {
    sensor.level = SecurityLevel.BIOMETRIC_STRONG;
  });

  test("are set with a PIN and one prompt, and then open the app", async () => {
    await firstSignIn();
    await tap("Use biometrics", "switch");
    sensor.recognises = false;
    await choosePin(PIN);
    await see(/weren't confirmed/);
    expect(keychain.has("lock")).toBe(false);

    Object.assign(sensor, { recognises: true, prompts: 0 });
    await tap("Turn on lock");
    await expectOpen();
    expect(sensor.prompts).toBe(1);
    await launchApp();
    await expectOpen();
    expect(sensor.prompts).toBe(2);
  });

  test("are asked for once on return, and fall back to the PIN", async () => {
    await launchWithLock(0, "biometric");
    Object.assign(sensor, { recognises: false, prompts: 0 });
    await goTo("background");
    await expectLocked();
    expect(sensor.prompts).toBe(0);
    await goTo("active");
    await expectLocked();
    expect(sensor.prompts).toBe(1);
    await tap("Use biometrics");
    expect(sensor.prompts).toBe(2);
    await enterPin(PIN);
    await expectOpen();
  });

  test("don't get round the wait after wrong PINs", async () => {
    await launchWithLock(0, "biometric");
    sensor.recognises = false;
    await leaveFor(1);
    for (let made = 0; made < 5; made++) await enterPin("0000");
    sensor.recognises = true;
    await leaveFor(1);
    await launchApp();
    await see("Too many wrong PINs.");
    await expectLocked();
  });

  test("that have changed force the PIN, until they are turned on again", async () => {
    await launchWithLock(0, "biometric");
    sensor.enrolment += 1;
    await leaveFor(1);
    await see(/biometrics have changed/);
    await launchApp();
    await expectLocked();
    expect(screen.queryByText("Use biometrics")).not.toBeOnTheScreen();

    await enterPin(PIN);
    await tap("Settings");
    await tap("Use biometrics", "switch");
    await enterPin(PIN, "Continue");
    await see("With the PIN as a fallback");
    await launchApp();
    await expectOpen();
  });
});

describe("in Settings", () => {
  test("the lock is turned on, and each change asks for it first", async () => {
    const { store } = await launchSignedIn();
    await tap("Settings");
    await tap("App lock", "switch");
    await choosePin(PIN);
    await see("Locks after 1 minute away");

    await tap("5 min", "radio");
    await enterPin("0000", "Continue");
    await see("Wrong PIN. 4 tries left.");
    await tap("Cancel");
    expect(store.getState().lock.settings!.timeoutMin).toBe(1);
    await tap("5 min", "radio");
    await enterPin(PIN, "Continue");
    await see("Locks after 5 minutes away");

    await tap("Change PIN");
    expect(screen.queryByLabelText("New PIN")).not.toBeOnTheScreen();
    await enterPin(PIN, "Continue");
    await choosePin("99887", "99887", "Save PIN");
    await see("Your PIN is changed.");

    await tap("App lock", "switch");
    await enterPin(PIN, "Continue");
    await see("Wrong PIN. 4 tries left.");
    await enterPin("99887", "Continue");
    await until(() =>
      expect(
        screen.getByRole("switch", { name: "App lock" }),
      ).not.toBeChecked(),
    );
    expect(appSwitcher.hidden).toBe(false);
    await launchApp();
    await expectOpen();
  });
});
