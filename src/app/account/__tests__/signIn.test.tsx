import { randomUUID } from "node:crypto";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { APP_NAME } from "@/src/lib/product";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import {
  SecurityLevel,
  sensor,
} from "@/test/__mocks__/expo-local-authentication";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import { motor } from "@/test/__mocks__/react-native-haptic-feedback";
import { authenticator } from "@/test/__mocks__/react-native-passkeys";
import {
  killApp,
  launchApp,
  launchSignedIn,
  pass,
  see,
  seeButton,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { standIn } from "@/test/standIn";

import { goOnline } from "@/test/account";
import { launchWithLock } from "@/test/lock";

withApp();

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
afterEach(() => jest.mocked(useSafeAreaInsets).mockReturnValue(NO_INSETS));

async function askForCode() {
  const email = `${randomUUID()}@example.com`;
  await launchApp();
  await type("Email", email);
  await tap("Send code");
  await until(() => screen.getByLabelText("Code"));
  return { email, code: await standIn.codeFor(email) };
}

const otherThan = (code) => (code === "000000" ? "111111" : "000000");
const expectSignedIn = () => see("Keep your journal private");

describe("Welcome", () => {
  test("shows each failure with a retry, and takes an address and a code as people type them", async () => {
    const { user } = await standIn.signIn();
    const store = await launchApp();
    await type("Email", "nonsense");
    await tap("Send code");
    await see(/^Enter an email address/);

    await standIn.fault({ mode: "fail", path: "/auth/email-code", times: 1 });
    await type("Email", ` ${user.email.toUpperCase()} `);
    await tap("Send code");
    await see("The server is unavailable.");
    await tap("Retry");
    await type("Code", "12");
    await tap("Sign in");
    await see("Enter the 6 digits from the email.");

    await type(
      "Code",
      (await standIn.codeFor(user.email)).replace(/^.../, "$& "),
    );
    await tap("Sign in");
    await until(() => expect(store.getState().account.user?.id).toBe(user.id));
  });

  test("speaks of pulses only where there is a motor, and links to Privacy", async () => {
    await launchApp();
    await see(/^Gentle pulses/);
    motor.present = false;
    await launchApp();
    await see(/^Soft tones pace your breath/);
    expect(screen.queryByText(/pulses/i)).not.toBeOnTheScreen();

    await tap("Privacy");
    await tap("Close");
    await seeButton("Send code");
  });

  test("says that a server is by invitation, and neither claims a mail nor blames the address for its own failure", async () => {
    const invite = (data) =>
      standIn.call("POST", "/__stand-in/invitations", { data });
    await invite({ emails: "@friends.example" });
    try {
      await launchApp();
      await type("Email", "stranger@example.com");
      await tap("Send code");
      await see(/^This server is by invitation/);
      await see(/^If 6 digits have reached stranger@/);

      await standIn.fault({
        mode: "fail",
        path: "/auth/email-code",
        refusal: [502, "email_failed", "This server couldn't send the email."],
      });
      await tap("Send again");
      await see("This server couldn't send the email.");
      expect(screen.queryByText(/by invitation/)).not.toBeOnTheScreen();

      await tap("Change address");
      expect(screen.getByLabelText("Email")).toHaveDisplayValue(
        "stranger@example.com",
      );
      await tap("Send code");
      await see("This server couldn't send the email.");
      expect(screen.queryByText(/^Enter an email/)).not.toBeOnTheScreen();
    } finally {
      await invite({});
    }
  });

  test("a reinstall forgets the sign-in and the lock that the keychain kept", async () => {
    await launchWithLock(0);
    disk.databases.clear();
    await launchApp();
    await see(/Calmer in about a minute/);
    expect(keychain.size).toBe(0);
  });
});

describe("the code", () => {
  test("submits itself, and neither Sign in nor Retry sends a wrong one again", async () => {
    const { code } = await askForCode();
    for (let tries = 0; tries < 4; tries++) {
      await type("Code", otherThan(code));
      await see(/isn't right/);
      await tap("Sign in");
      await pass(1000);
      await see(/isn't right/);
      await tap("Retry");
      expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
    }
    await type("Code", code);
    await expectSignedIn();
  });

  test("that is dead is replaced by Retry", async () => {
    const { email, code } = await askForCode();
    for (let tries = 0; tries < 5; tries++) {
      await type("Code", otherThan(code));
      await see(tries < 4 ? /isn't right/ : /no longer works/);
    }
    await tap("Retry");
    await see(/^We sent a new code/);
    await type("Code", await standIn.codeFor(email));
    await expectSignedIn();
  });

  test("is sent again on request, which says so", async () => {
    const { email } = await askForCode();
    await tap("Send again");
    await see(/^We sent a new code/);
    await type("Code", await standIn.codeFor(email));
    await expectSignedIn();
  });

  test("that didn't reach the server waits for Retry", async () => {
    const { code } = await askForCode();
    await goOnline(false);
    await type("Code", code);
    await see(/can't be reached/);
    await goOnline(true);
    await pass(2000);
    await tap("Retry");
    await expectSignedIn();
  });

  test("can be typed after a restart, and its address is forgotten once it is used", async () => {
    const { email, code } = await askForCode();
    await launchApp();
    await type("Code", code);
    await expectSignedIn();
    await until(() =>
      expect([...disk.rows("device")].join()).not.toContain(email),
    );
  });

  test.each([
    [
      "it has expired",
      () => killApp().then(() => jest.setSystemTime(Date.now() + 660_000)),
    ],
    ["Change address", () => tap("Change address")],
  ])("isn't asked for at a launch after %s", async (_what, giveUp) => {
    await askForCode();
    await giveUp();
    await launchApp();
    await seeButton("Send code");
    await pass(100);
    expect(screen.queryByLabelText("Code")).not.toBeOnTheScreen();
  });

  test("can be typed when the reply to Send code was lost", async () => {
    await standIn.fault({ mode: "lose-reply", path: "/auth/email-code" });
    await type("Code", (await askForCode()).code);
    await expectSignedIn();
  });

  test("has its field while a slow mail server still holds the request", async () => {
    await standIn.fault({ mode: "delay", path: "/auth/email-code", ms: 5000 });
    await launchApp();
    await type("Email", "slow@example.com");
    await tap("Send code");
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(screen.getByText(/^Sending 6 digits to slow@/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Code")).toBeOnTheScreen();

    await tap("Change address");
    await standIn.fault({ mode: "none" });
    await type("Email", "quick@example.com");
    await tap("Send code");
    await see("We sent 6 digits to quick@example.com.");
  });
});

test("with a small phone's keyboard open, the form ends at the keyboard, and its number pad has a return key", async () => {
  const [statusBar, window, keyboard] = [20, 667, 260];
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ ...NO_INSETS, top: statusBar });
  await askForCode();
  expect(screen.getByLabelText("Code")).toHaveProp("returnKeyType", "done");

  // A frame is relative to its parent's.
  const [page] = screen.UNSAFE_getByType(KeyboardAvoidingView)
    .children as any[];
  await act(async () => {
    fireEvent(page, "layout", {
      persist() {},
      nativeEvent: { layout: { y: 0, height: window - statusBar } },
    });
    for (const event of ["keyboardWillShow", "keyboardDidShow"])
      DeviceEventEmitter.emit(event, {
        endCoordinates: { screenY: window - keyboard, height: keyboard },
      });
  });
  expect(page.children[0]).toHaveStyle({ paddingBottom: keyboard });
  expect(screen.queryByText(APP_NAME)).not.toBeOnTheScreen();

  await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
  await see(APP_NAME);
});

describe("passkeys", () => {
  beforeEach(() => void (sensor.level = SecurityLevel.BIOMETRIC_STRONG));

  test("a phone without biometrics or a passkey is given the reason", async () => {
    sensor.level = SecurityLevel.SECRET;
    await launchApp();
    await tap("Use a passkey");
    expect(
      await see(
        process.env.EXPO_OS === "ios"
          ? /need Face ID or Touch ID/
          : /has no passkey/,
      ),
    ).toBeOnTheScreen();
  });

  test("one is added, signs in, and is removed", async () => {
    const { store, user } = await launchSignedIn();
    await tap("Settings");
    await tap("Add a passkey");
    await see("No use recorded yet");
    await tap("Add a passkey");
    await see(/already has a passkey/);
    await tap("Sign out");

    authenticator.cancels = true;
    await tap("Use a passkey");
    await see("No passkey was chosen.");
    authenticator.cancels = false;
    await tap("Try again");
    await tap("Skip");
    expect(store.getState().account.user!.id).toBe(user.id);

    await tap("Settings");
    await see(/^Last used /);
    await tap(/^Remove the passkey/);
    await tap("Remove passkey");
    await see(/^None yet/);
  });

  test("aren't offered where unsupported, and their list can be retried", async () => {
    authenticator.supported = false;
    await launchSignedIn();
    await standIn.fault({ mode: "fail", path: "/account/passkeys", times: 1 });
    await tap("Settings");
    await tap("Retry listing passkeys");
    await see(/^None yet/);
    expect(screen.queryByText("Add a passkey")).not.toBeOnTheScreen();
    await tap("Sign out");
    await see(/Calmer in about a minute/);
    expect(screen.queryByText("Use a passkey")).not.toBeOnTheScreen();
  });
});
