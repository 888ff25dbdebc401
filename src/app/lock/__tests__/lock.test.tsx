import { act, screen } from "@testing-library/react-native";
import { BackHandler, StyleSheet } from "react-native";

import { duringOwnPrompt } from "@/src/services/device/ownPrompt";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import { notify } from "@/src/store/slices/statusSlice";
import { buildTheme } from "@/src/ui/styles/themes";
import { appSwitcher } from "@/test/__mocks__/expo-screen-capture";
import { keychain, keychainFaults } from "@/test/__mocks__/expo-secure-store";
import { launchApp, pass, see, tap, type, until, withApp } from "@/test/app";
import { BODY, newReflection } from "@/test/journal";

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

withApp();

const HOUR = 3_600_000;

async function enterWrongPins(count) {
  await expectLocked();
  for (let made = 0; made < count; made++) await enterPin("0000");
}

describe("wrong PINs", () => {
  test("acceptance check 4: with a 0 min timeout, leaving locks the app, and 5 wrong PINs block entry for 60 s", async () => {
    await launchWithLock(0);
    await leaveFor(1);
    await enterWrongPins(4);
    await see("Wrong PIN. 1 try left.");
    await enterPin("0000");
    await see("Try again in 60 seconds.");
    await see(/^Keep the app open/);

    await pass(59_000);
    expect(screen.getByRole("button", { name: "Unlock" })).toBeDisabled();
    await enterPin(PIN);
    expect(screen.getByText("Locked")).toBeOnTheScreen();

    await pass(1000);
    await enterPin(PIN);
    await expectOpen();
  });

  test("the count survives a restart, and the right PIN resets it", async () => {
    await launchWithLock(0);
    await leaveFor(1);
    await enterWrongPins(3);
    await launchApp();
    await enterWrongPins(1);
    await see("Wrong PIN. 1 try left.");
    await enterPin(PIN);
    await expectOpen();
    await leaveFor(1);
    await enterWrongPins(1);
    await see("Wrong PIN. 4 tries left.");
  });

  test("neither a restart nor a change of clock shortens the wait", async () => {
    await launchWithLock(0);
    await leaveFor(1);
    await enterWrongPins(5);
    await pass(20_000);
    jest.setSystemTime(Date.now() + HOUR);
    await pass(1000);
    await see("Try again in 39 seconds.");

    await launchApp();
    await see("Try again in 40 seconds.");
    await pass(40_000);
    await enterWrongPins(1);
    await see("Wrong PIN. 4 tries left.");
  });

  test("something that isn't a PIN uses no try, and other scripts' digits work", async () => {
    await launchWithLock(0);
    await leaveFor(1);
    for (let made = 0; made < 6; made++) await enterPin("12");
    await see("A PIN is 4 to 6 digits.");
    await enterPin("٤٧٨١");
    await expectOpen();
  });

  test("a try that can't be counted isn't checked", async () => {
    await launchWithLock(0);
    await leaveFor(1);
    keychainFaults.onWrite = () => Promise.reject(new Error("full"));
    await enterPin(PIN);
    await see(/storage may be full/);
    await expectLocked();
  });
});

describe("a complete PIN", () => {
  test("submits itself, and a tap on Unlock before or after that costs no second try", async () => {
    await launchWithLock(0);
    await leaveFor(1);
    await type("PIN", "000");
    await pass(2000);
    await type("PIN", "0000");
    await see("Wrong PIN. 4 tries left.");
    await tap("Unlock");
    await see("Wrong PIN. 4 tries left.");
    await enterPin("0000");
    await pass(2000);
    await see("Wrong PIN. 3 tries left.");
    await type("PIN", PIN);
    await expectOpen();
  });

  test("that was stored without its length isn't cut short, and submits itself once it has been entered", async () => {
    await launchWithLock(0);
    keychain.set("lock", keychain.get("lock")!.replace('"pinLength":4,', ""));
    await launchApp();
    await type("PIN", PIN);
    await pass(2000);
    await expectLocked();
    await tap("Unlock");
    await expectOpen();
    await launchApp();
    await type("PIN", PIN);
    await expectOpen();
  });
});

describe("leaving", () => {
  test.each([1, 5])(
    "a %i min timeout locks after that long and no sooner, and a cold start always does",
    async (minutes) => {
      await launchWithLock(minutes);
      await leaveFor(minutes * 60_000 - 1);
      await expectOpen();
      await leaveFor(minutes * 60_000);
      await expectLocked();
      await enterPin(PIN);
      await expectOpen();
      await launchApp();
      await expectLocked();
    },
  );

  test("a clock found earlier than when the app left locks it", async () => {
    await launchWithLock(5);
    await goTo("background");
    jest.setSystemTime(Date.now() - 1000);
    await goTo("active");
    await expectLocked();
  });

  test("Face ID or a banner isn't leaving", async () => {
    await launchWithLock(0);
    await goTo("inactive");
    await goTo("active");
    await expectOpen();
  });

  test("our own prompt doesn't trip the lock, unless the member stays away", async () => {
    await launchWithLock(0);
    await duringOwnPrompt(() => leaveFor(20_000));
    await expectOpen();
    await duringOwnPrompt(() => leaveFor(60_000));
    await expectLocked();
  });

  test("a quick second return doesn't skip a lock that is up", async () => {
    await launchWithLock(1);
    await leaveFor(60_000);
    await leaveFor(1);
    await expectLocked();
  });

  test("nothing shows in the app switcher, or before a return has been judged", async () => {
    await launchWithLock(1);
    expect(appSwitcher.hidden).toBe(true);
    await goTo("background");
    expect(screen.getByTestId("away-cover")).toBeOnTheScreen();
    await goTo("active");
    expect(screen.queryByTestId("away-cover")).not.toBeOnTheScreen();
  });
});

describe("behind the lock", () => {
  test("a paused session is still there, Back can't end it, and a notice waits", async () => {
    const listening = jest.spyOn(BackHandler, "addEventListener");
    const exit = jest.spyOn(BackHandler, "exitApp").mockImplementation();
    const { store } = await launchWithLock(0);
    await tap(/Reset/);
    await pass(8000);
    await leaveFor(1000);
    await expectLocked();
    expect(screen.queryByRole("button", { name: "End" })).not.toBeOnTheScreen();
    await see("Your session is paused.");
    await act(async () => store.dispatch(notify("Something private")));
    expect(
      screen.queryByText("Something private", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();

    // The system asks the newest listener first.
    expect(listening.mock.lastCall![1](undefined as never)).toBe(true);
    expect(exit).toHaveBeenCalled();

    await enterPin(PIN);
    await until(() => screen.getByRole("button", { name: "End" }));
    await see("Something private");
  });

  test("a dimmed session stays black, under the cover and under the lock", async () => {
    const { store } = await launchWithLock(1);
    await tap(/Reset/);
    await pass(4000);
    await act(async () => store.dispatch(dimChanged(true)));
    await goTo("background");
    expect(screen.getByTestId("away-cover")).toHaveStyle({
      backgroundColor: "#000000",
    });

    await pass(60_000);
    await goTo("active");
    await expectLocked();
    const { colors } = buildTheme(
      store.getState().deviceSettings.palette,
      true,
    );
    expect(screen.getByText("Locked")).toHaveStyle({ color: colors.onSurface });
    expect(screen.getByLabelText("PIN")).toHaveProp(
      "keyboardAppearance",
      "dark",
    );
  });

  test("an open editor is out of sight, and its native views aren't destroyed", async () => {
    await launchWithLock(0);
    await newReflection("Only for me");
    await leaveFor(1);
    await expectLocked();
    const field = screen.getByLabelText(BODY, { includeHiddenElements: true });
    expect(field).not.toBeVisible();

    // The renderer mounts nothing beneath `display: "none"`, except on Android.
    let destroyed = false;
    for (let view: any = field; view; view = view.parent)
      destroyed ||=
        process.env.EXPO_OS === "ios" &&
        StyleSheet.flatten(view.props.style)?.display === "none";
    expect(destroyed).toBe(false);

    await enterPin(PIN);
    await until(() =>
      expect(screen.getByLabelText(BODY)).toHaveDisplayValue("Only for me"),
    );
  });

  test("a dialog is hidden, and keeps what was typed", async () => {
    await launchWithLock(0);
    await tap("Settings");
    await tap("Delete account");
    await type("Type DELETE", "DEL");
    await leaveFor(1);
    await expectLocked();
    expect(
      screen.queryByText("Delete your account?", {
        includeHiddenElements: true,
      }),
    ).not.toBeOnTheScreen();
    await enterPin(PIN);
    await until(() =>
      expect(screen.getByLabelText("Type DELETE")).toHaveDisplayValue("DEL"),
    );
  });
});

describe("the stored lock", () => {
  test("holds a salted hash and never the PIN", async () => {
    const stored = async () => {
      const { user } = await launchWithLock(0);
      return JSON.parse(keychain.get("lock")!).value[user.id];
    };
    const [first, second] = [await stored(), await stored()];
    expect(Object.values(first)).not.toContain(PIN);
    expect(first.pinHash).toMatch(/^[0-9a-f]{64}$/);
    expect(first.pinHash).not.toBe(second.pinHash);
  });

  test.each([
    ["fails", () => Promise.reject(new Error("The keystore is busy."))],
    ["hangs", () => new Promise(() => {})],
  ])(
    "a read that %s keeps the app locked, and can be tried again",
    async (_what, fault) => {
      await launchWithLock(0);
      keychainFaults.onRead = (key) => key === "lock" && fault();
      await launchApp();
      await see(/couldn't be read, so the app stays locked/);
      await expectLocked();

      keychainFaults.onRead = null;
      await tap("Try again");
      await enterPin(PIN);
      await expectOpen();
    },
  );

  test("a corrupt one keeps the app locked, until Forgot PIN", async () => {
    await launchWithLock(0);
    keychain.set("lock", '{"format":1,"val');
    await launchApp();
    await tap("Try again");
    await expectLocked();
    await forgetPin();
    await until(() => expect(keychain.has("lock")).toBe(false));
    expect(keychain.has("credentials")).toBe(false);
  });
});
