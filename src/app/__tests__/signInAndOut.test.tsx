import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { keychain } from "@/test/__mocks__/expo-secure-store";
import { authenticator } from "@/test/__mocks__/react-native-passkeys";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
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
import { standIn } from "@/test/standIn";

import {
  checkIn,
  goOnline,
  notesShown,
  notesStored,
  oneSentOneNot,
  synced,
} from "./support/account";
import {
  expectLocked,
  expectOpen,
  launchWithLock,
  leaveFor,
} from "./support/lock";

withApp();

const newEmail = () => `${randomUUID()}@example.com`;
const expectRevoked = (token) =>
  until(() =>
    expect(standIn.call("GET", "/account", { token })).rejects.toThrow("401"),
  );
const notesOnServer = async (token) =>
  (await standIn.records("moods", token)).map(({ note }) => note).sort();

describe("Welcome", () => {
  test("shows each failure with a retry, and takes an address and a code as people type them", async () => {
    const { user } = await standIn.signIn();
    const store = await launchApp();
    await type("Email", "nonsense");
    await tap("Send code");
    await see(/^Enter an email address/);

    await standIn.fault({ mode: "fail", times: 1 });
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

  test("a reinstall forgets the sign-in and the lock that the keychain kept", async () => {
    await launchWithLock(0);
    disk.databases.clear();
    await launchApp();
    await see(/Calmer in about a minute/);
    expect(keychain.size).toBe(0);
  });
});

describe("passkeys", () => {
  test("one is added, signs in, and is removed", async () => {
    const { store, user } = await launchSignedIn();
    await tap("Settings");
    await tap("Add a passkey");
    await see(/^Added /);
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
    expect(screen.queryByText("Add a passkey")).toBeNull();
    await tap("Sign out");
    await see(/Calmer in about a minute/);
    expect(screen.queryByText("Use a passkey")).toBeNull();
  });
});

describe.each([
  [
    "a 401",
    async ({ token }) => {
      await standIn.call("POST", "/auth/sign-out", { token });
      await goOnline(true);
      await see(/You were signed out/);
    },
  ],
  [
    "Forgot PIN",
    async ({ token }) => {
      await leaveFor(1);
      await tap("Forgot PIN");
      await see(/set a new PIN in Settings/);
      await goOnline(true);
      await expectRevoked(token);
    },
  ],
])("after %s", (how, endSignIn) => {
  test("nothing is erased, shown to another account or sent as one, and all comes back with its own", async () => {
    const member = await launchWithLock(0);
    const { store, user } = member;
    await oneSentOneNot(store);
    await endSignIn(member);
    expect(notesShown(store)).toEqual([]);
    expect(notesStored(user)).toEqual(["sent", "unsent"]);

    const stranger = await standIn.signIn();
    await signInAs(stranger.user.email);
    await tap("Skip");
    await checkIn(store, "theirs");
    await synced(store);
    expect([notesShown(store), await notesOnServer(stranger.token)]).toEqual([
      ["theirs"],
      ["theirs"],
    ]);
    await leaveFor(1);
    await tap("Settings");
    await tap("Sign out");

    await signInAs(user.email);
    await until(() => expect(store.getState().records.loaded).toBe(true));
    await synced(store);
    expect(notesShown(store)).toEqual(["sent", "unsent"]);
    expect(
      await notesOnServer((await standIn.signIn(user.email)).token),
    ).toEqual(["sent", "unsent"]);

    if (how === "Forgot PIN") await tap("Skip");
    await leaveFor(1);
    await (how === "a 401" ? expectLocked() : expectOpen());
  });
});

describe("Sign out", () => {
  test("removes the synced records and the lock, keeps the unsent ones, and says so", async () => {
    const { store, user } = await launchWithLock(0);
    await oneSentOneNot(store);
    await tap("Settings");
    await tap("Sign out");
    await see(/^1 entry hasn't synced yet/);
    await tap("Sign out now");
    await see(/keeps 1 unsent entry hidden/);
    expect(notesStored(user)).toEqual(["unsent"]);
    expect([keychain.has("lock"), keychain.has("credentials")]).toEqual([
      false,
      false,
    ]);

    await goOnline(true);
    await signInAs(user.email);
    await until(() => expect(notesShown(store)).toEqual(["sent", "unsent"]));
    await synced(store);
  });

  test("first gives a restored server what it has lost", async () => {
    const { store, user } = await launchSignedIn();
    await standIn.call("POST", "/__stand-in/backup");
    await checkIn(store, "only here");
    await synced(store);
    await standIn.call("POST", "/__stand-in/restore");
    await tap("Settings");
    await tap("Sign out");
    await until(() => screen.getByText("You're signed out."), { stepMs: 1 });
    expect(
      await notesOnServer((await standIn.signIn(user.email)).token),
    ).toEqual(["only here"]);
  });

  test("without a connection, revokes the token at a later launch", async () => {
    const { token } = await launchSignedIn();
    await goOnline(false);
    await tap("Settings");
    await tap("Sign out");
    await until(() => expect(keychain.has("retiredTokens")).toBe(true));
    await standIn.fault({ mode: "fail", path: "/auth/sign-out" });
    await goOnline(true);
    await launchApp();
    await signInAs(newEmail());
    await standIn.call("GET", "/account", { token });

    await standIn.fault({ mode: "none" });
    await launchApp();
    await expectRevoked(token);
    await until(() => expect(keychain.has("retiredTokens")).toBe(false));
  });
});

test("records that failed three times are retried from Home", async () => {
  const { store, token } = await launchSignedIn();
  await standIn.fault({ mode: "fail", path: "/moods" });
  await checkIn(store, "late");
  await until(() => screen.getByText(/1 entry failed to sync/), {
    stepMs: 250,
  });
  await standIn.fault({ mode: "none" });
  await tap("Retry sync");
  await synced(store);
  expect(await notesOnServer(token)).toEqual(["late"]);
});

test("a return to the app pulls what another device sent", async () => {
  const { store, token, user } = await launchSignedIn();
  await checkIn(store, "here");
  await synced(store);
  const record = {
    id: randomUUID(),
    userId: user.id,
    mood: 2,
    note: "there",
    createdAt: new Date().toISOString(),
  };
  await standIn.call("PUT", "/moods", { token, data: { records: [record] } });
  await leaveFor(1);
  await until(() => expect(notesShown(store)).toEqual(["here", "there"]));
});
