import { screen } from "@testing-library/react-native";
import axios from "axios";

import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { files } from "@/test/__mocks__/expo-file-system";
import {
  SecurityLevel,
  sensor,
} from "@/test/__mocks__/expo-local-authentication";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import { sheet } from "@/test/__mocks__/expo-sharing";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  signInAs,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { standIn } from "@/test/standIn";

import {
  askToDelete,
  checkIn,
  deleteElsewhere,
  expectNothingLeft,
  goOnline,
  notesStored,
  oneSentOneNot,
  rowsOf,
  speak,
  synced,
} from "@/test/account";
import {
  expectLocked,
  expectOpen,
  forgetPin,
  launchWithLock,
  leaveFor,
} from "@/test/lock";

withApp();

describe("Delete account", () => {
  test("acceptance check 11: it leaves nothing, and the same email then opens an empty app", async () => {
    sensor.level = SecurityLevel.BIOMETRIC_STRONG;
    const member = await launchWithLock(0, "biometric");
    const { store, user } = member;
    await speak(member);
    await checkIn(store, "sent");
    await synced(store);
    await tap("Settings");
    await tap("Export my data");
    await until(() => expect(sheet.shared).toHaveLength(1));
    await tap("Back");

    await askToDelete();
    await see(/have been deleted/);
    await expectNothingLeft(user);
    expect(
      await standIn.call("GET", `/__stand-in/voice-files?userId=${user.id}`),
    ).toEqual([]);

    await signInAs(user.email);
    await tap("Skip");
    await see("Streak: 0 days");
    await tap(/Reflect/, "tab");
    await see("Your first reflection starts here");
  });

  test("deletes nothing without the word, or without the server", async () => {
    const { store, user, token } = await launchSignedIn();
    await oneSentOneNot(store);
    await askToDelete("delete");
    await see("Type DELETE in capitals to go on.");
    await type("Type DELETE", "DELETE");
    await tap("Delete for good");
    await see(/can't be reached, so nothing was deleted/);
    expect(notesStored(user)).toEqual(["sent", "unsent"]);
    expect(await standIn.records("moods", token)).toHaveLength(1);
  });

  test("is finished when only its reply was lost", async () => {
    const { store, user } = await launchSignedIn();
    await checkIn(store, "sent");
    await standIn.fault({ mode: "lose-reply", method: "DELETE" });
    await askToDelete();
    await see(/have been deleted/);
    await expectNothingLeft(user);
  });

  test("on another device erases this one's copy, even behind the lock", async () => {
    const member = await launchWithLock(0);
    await oneSentOneNot(member.store);
    await speak(member);
    await standIn.call(
      "DELETE",
      "/account",
      await standIn.signIn(member.user.email),
    );
    await launchApp();
    await expectLocked();
    await goOnline(true);
    await see(/have been deleted/);
    await expectNothingLeft(member.user);
  });

  test("says that nothing was deleted when the server refused", async () => {
    const { token } = await launchSignedIn();
    await standIn.fault({ mode: "fail", method: "DELETE" });
    await askToDelete();
    await see("Nothing was deleted. The server is unavailable.");
    await standIn.call("GET", "/account", { token });
    await launchApp();
    await expectOpen();
  });
});

describe("a deletion on another device erases what this one had hidden", () => {
  test("after a sign-out without a connection", async () => {
    const { store, user } = await launchWithLock(0);
    await oneSentOneNot(store);
    await tap("Settings");
    await tap("Sign out");
    await tap("Sign out now");
    await see(/hidden until you come back/);
    await deleteElsewhere(user);
    await goOnline(true);
    await expectNothingLeft(user);
  });

  test.each([
    ["Forgot PIN", () => leaveFor(1).then(forgetPin)],
    [
      "Sign out other devices",
      async ({ email }) => {
        await standIn.call(
          "POST",
          "/auth/sign-out-others",
          await standIn.signIn(email),
        );
        await leaveFor(1);
      },
    ],
  ])("after %s, when its token is long gone", async (_how, endSignIn) => {
    const member = await launchWithLock(0);
    await speak(member);
    await synced(member.store);
    await endSignIn(member.user);
    await until(async () => {
      await expect(standIn.call("GET", "/account", member)).rejects.toThrow(
        "401",
      );
      expect([...keychain.values()].join()).not.toContain(member.token);
    });
    await goOnline(false);
    await deleteElsewhere(member.user);
    expect(files.size).toBe(1);
    await goOnline(true);
    await see(/have been deleted/);
    await expectNothingLeft(member.user);
  });

  test("while another member is signed in, whose entries and lock stay", async () => {
    const first = await launchWithLock(0);
    await checkIn(first.store, "first");
    await leaveFor(1);
    await forgetPin();
    await until(() => expect(keychain.size).toBe(0));
    const second = await launchWithLock(0);
    await checkIn(second.store, "second");

    await deleteElsewhere(first.user);
    await leaveFor(1);
    await until(() => expect(rowsOf(first.user).size).toBe(0));
    expect(notesStored(second.user)).toEqual(["second"]);
    await launchApp();
    await expectLocked();
  });
});

describe("a deletion that the server doesn't answer", () => {
  /** The connection drops as the request leaves. `mode` is what becomes of the request. */
  async function dropDuringDeletion(mode) {
    const member = await launchSignedIn();
    await checkIn(member.store, "sent");
    await synced(member.store);
    await standIn.fault({ mode, method: "DELETE" });
    const drop = ({ config }) =>
      config?.method === "delete" && setConnected(false);
    const dropping = axios.interceptors.response.use(
      (reply) => (drop(reply), reply),
      (error) => (drop(error), Promise.reject(error)),
    );
    await askToDelete();
    await see("We couldn't confirm the deletion").finally(() =>
      axios.interceptors.response.eject(dropping),
    );
    return member;
  }

  test("takes no more writing, even after a restart, and is finished once the server answers", async () => {
    const { user } = await dropDuringDeletion("lose-reply");
    expect(screen.queryByText(/nothing was deleted/i)).not.toBeOnTheScreen();
    await launchApp();
    await tap("Check again");
    await see(/can't be reached/);
    expect(
      screen.queryByRole("tab", { name: "Reflect" }),
    ).not.toBeOnTheScreen();

    await goOnline(true);
    await see(/have been deleted/);
    await expectNothingLeft(user);
  });

  test("gives the app back whole if it didn't happen", async () => {
    const { user } = await dropDuringDeletion("fail");
    await goOnline(true);
    await see(/^Your account is there for now/);
    await tap("Continue");
    await see("Delete your account?");
    await launchApp();
    await expectOpen();
    expect(notesStored(user)).toEqual(["sent"]);
  });

  test("erases nothing on a proxy's 200", async () => {
    const { store, user, token } = await launchSignedIn();
    await checkIn(store, "sent");
    await standIn.fault({ mode: "proxy", method: "DELETE" });
    await askToDelete();
    await see("We couldn't confirm the deletion");
    await see(/^Your account is there for now/);
    expect(notesStored(user)).toEqual(["sent"]);
    await standIn.call("GET", "/account", { token });
  });

  test("stays unconfirmed while its request is held up, and is finished when that arrives", async () => {
    const member = await launchSignedIn();
    await checkIn(member.store, "sent");
    await standIn.fault({
      mode: "proxy",
      status: 504,
      method: "DELETE",
      times: 1,
    });
    await askToDelete();
    await see(/may still arrive/);
    await pass(7000);
    expect(
      screen.queryByText(/(nothing was|wasn't) deleted/i),
    ).not.toBeOnTheScreen();

    await standIn.call("DELETE", "/account", member);
    await see(/have been deleted/);
    await expectNothingLeft(member.user);
  });

  test("is finished after a sign-out too", async () => {
    const { user } = await dropDuringDeletion("lose-reply");
    await tap("Sign out");
    await see(/hidden until you come back/);
    await goOnline(true);
    await expectNothingLeft(user);
  });
});
