import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { keychain } from "@/test/__mocks__/expo-secure-store";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  signInAs,
  tap,
  until,
  withApp,
} from "@/test/app";
import { leaveBy, newReflection } from "@/test/journal";
import { standIn } from "@/test/standIn";

import {
  checkIn,
  goOnline,
  notesOnServer,
  notesShown,
  notesStored,
  oneSentOneNot,
  synced,
} from "@/test/account";
import {
  enterPin,
  expectLocked,
  expectOpen,
  forgetPin,
  launchWithLock,
  leaveFor,
  PIN,
} from "@/test/lock";

withApp();

const expectRevoked = (token) =>
  until(() =>
    expect(standIn.call("GET", "/account", { token })).rejects.toThrow("401"),
  );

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
      await forgetPin();
      await see(/Sign in again to set a new PIN/);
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
  test("removes the confirmed records, hides the unsent ones, and says so", async () => {
    const { store, user } = await launchSignedIn();
    await checkIn(store, "sent");
    await newReflection("word ".repeat(2100));
    await leaveBy("Back");
    await tap("Settings");
    await tap("Sign out");
    await see(/^1 entry hasn't synced yet/);
    await tap("Sign out now");
    await see(/keeps 1 unsent entry hidden/);
    expect(notesStored(user)).toEqual([]);
    expect(keychain.has("credentials")).toBe(false);

    await signInAs(user.email);
    await until(() => expect(notesShown(store)).toEqual(["sent"]));
  });

  test("leaves the lock with its account", async () => {
    const { user } = await launchWithLock(0);
    await tap("Settings");
    await tap("Sign out");
    await signInAs(user.email);
    await expectOpen();
    await leaveFor(1);
    await expectLocked();
    await enterPin(PIN);
    await expectOpen();
  });

  test("while the server is down for a restore, hides the only copy, which the server then gets back", async () => {
    const { store, user } = await launchSignedIn();
    await standIn.call("POST", "/__stand-in/backup");
    await checkIn(store, "only here");
    await synced(store);
    await standIn.fault({ mode: "fail" });
    await tap("Settings");
    await tap("Sign out");
    await see(/couldn't confirm your entries, so they stay on this device/);
    expect([notesShown(store), notesStored(user)]).toEqual([[], ["only here"]]);

    await standIn.call("POST", "/__stand-in/restore");
    await standIn.fault({ mode: "none" });
    await signInAs(user.email);
    const { token } = await standIn.signIn(user.email);
    await until(async () =>
      expect(await notesOnServer(token)).toEqual(["only here"]),
    );
  });

  test("while a sound plays, sends its session first", async () => {
    const { store, user } = await launchSignedIn();
    await tap("Sounds", "tab");
    await until(() =>
      expect(store.getState().catalogue.sounds).not.toEqual([]),
    );
    const { title } = store
      .getState()
      .catalogue.sounds.find(({ premium }) => !premium)!;
    await tap(new RegExp(`^${title}`));
    await until(() => expect(store.getState().sounds.state).toBe("playing"));
    await pass(70_000);
    await tap("Close");
    await tap("Settings");
    await tap("Sign out");
    await until(() =>
      expect(store.getState().account.hidden).toEqual({
        unsent: 0,
        all: false,
      }),
    );
    const { token } = await standIn.signIn(user.email);
    expect(await standIn.records("sessions", token)).toMatchObject([
      { kind: "sound" },
    ]);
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
    await signInAs(`${randomUUID()}@example.com`);
    await standIn.call("GET", "/account", { token });

    await standIn.fault({ mode: "none" });
    await launchApp();
    await expectRevoked(token);
    await until(() => expect(keychain.has("retiredTokens")).toBe(false));
  });
});

test("Sign out other devices asks, shows a failure, shuts them out and points to passkeys", async () => {
  const { store, user, token } = await launchSignedIn();
  const lost = await standIn.signIn(user.email);
  await standIn.fault({ mode: "fail", path: "/auth/sign-out-others" });
  await tap("Settings");
  await tap("Sign out other devices");
  await tap("Sign them out");
  await see("The server is unavailable.");
  await standIn.call("GET", "/account", lost);

  await standIn.fault({ mode: "none" });
  await tap("Sign them out");
  await see(/other devices are signed out.*under Passkeys/);
  await expectRevoked(lost.token);
  await checkIn(store, "still in");
  await synced(store);
  expect(await notesOnServer(token)).toEqual(["still in"]);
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
