import { files } from "@/test/__mocks__/expo-file-system";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import {
  launchApp,
  pass,
  see,
  signInAs,
  tap,
  until,
  withApp,
} from "@/test/app";
import { onServer } from "@/test/journal";
import { standIn } from "@/test/standIn";

import {
  askToDelete,
  checkIn,
  deleteElsewhere,
  expectNothingLeft,
  notesOnServer,
  notesStored,
  rowsOf,
  speak,
  synced,
} from "@/test/account";
import { launchWithLock, leaveFor } from "@/test/lock";

withApp();

const OFFER =
  /no longer has your earlier account, but this device has 2 entries/;

/** A member joins after the backup and writes. */
async function joinAfterBackup() {
  await standIn.call("POST", "/__stand-in/backup");
  const member = await launchWithLock(5);
  await checkIn(member.store, "stranded");
  const { voicePath } = await speak(member);
  await synced(member.store);
  return { ...member, voicePath };
}

async function strand() {
  const member = await joinAfterBackup();
  await standIn.call("POST", "/__stand-in/restore");
  await leaveFor(1);
  await see(/You were signed out/);
  return member;
}

async function join(email) {
  await signInAs(email);
  await tap("Skip");
}

async function expectNoOffer(store) {
  await synced(store);
  await pass(3000);
  expect(store.getState().account.stranded).toEqual([]);
}

describe("entries of an account that a restore lost", () => {
  test("are offered to the same address until it answers, and brought into its new account", async () => {
    const { user, voicePath } = await strand();
    await join(user.email);
    await see(OFFER);
    const store = await launchApp();
    await tap("Bring into this account");
    await see("Your earlier entries are in this account now.");
    await synced(store);

    const now = await standIn.signIn(user.email);
    expect(now.user.id).not.toBe(user.id);
    expect(await notesOnServer(now.token)).toEqual(["stranded"]);
    expect(await onServer(now)).toMatchObject([
      { voicePath, voiceStored: true },
    ]);
    await see("Streak: 1 day");
    expect(rowsOf(user).size).toBe(0);
    await expectNoOffer(await launchApp());
  });

  test("can be erased, after a question", async () => {
    const { store, user } = await strand();
    await join(user.email);
    await tap("Erase earlier entries");
    await tap("Cancel");
    expect(notesStored(user)).toEqual(["stranded"]);
    await tap("Erase earlier entries");
    await tap("Erase for good");
    await expectNoOffer(store);
    expect([rowsOf(user).size, files.size, keychain.has("lock")]).toEqual([
      0,
      0,
      false,
    ]);
  });

  test("go with the new account's deletion", async () => {
    const { user } = await strand();
    await join(user.email);
    await askToDelete();
    await expectNothingLeft(user);
  });

  test("are neither offered to another address nor erased by its deletion", async () => {
    const { store, user } = await strand();
    await join(`other-${user.email}`);
    await expectNoOffer(store);
    await askToDelete();
    await see(/have been deleted/);
    await join(user.email);
    await see(OFFER);
  });
});

test("a deleted account's entries are erased, and never offered", async () => {
  const { store, user } = await joinAfterBackup();
  await standIn.fault({ mode: "fail", path: "/auth/account-status" });
  await standIn.call(
    "POST",
    "/auth/sign-out-others",
    await standIn.signIn(user.email),
  );
  await deleteElsewhere(user);
  await leaveFor(1);
  await join(user.email);
  await expectNoOffer(store);

  await standIn.fault({ mode: "none" });
  await leaveFor(1);
  await until(() => expect(rowsOf(user).size).toBe(0));
  await expectNoOffer(store);
});
