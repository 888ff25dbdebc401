import { act, screen } from "@testing-library/react-native";
import axios from "axios";

import { closeAccount } from "@/src/store/account/lifecycle";
import {
  exchangeReminder,
  selectReminderTime,
} from "@/src/store/reminder/thunks";
import { breathingSettingsChanged } from "@/src/store/slices/breathingSettingsSlice";
import { goOnline, rowsOf, synced } from "@/test/account";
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
import { goTo } from "@/test/lock";
import { standIn } from "@/test/standIn";

withApp();

const MINUTE = 60_000;

const signOutFromElsewhere = async ({ email }) =>
  standIn.call("POST", "/auth/sign-out-others", await standIn.signIn(email));

const statusOf = (store) => store.getState().account.status;

/** On Home, once the calls of the launch are over. */
async function launchAndIdle() {
  const member = await launchSignedIn();
  await synced(member.store);
  await pass(5000);
  return member;
}

async function switchTo(store, { email }) {
  await act(() => store.dispatch(closeAccount("signedOut")));
  await signInAs(email);
  await tap("Skip");
  await synced(store);
}

describe("a device that is signed out from another", () => {
  test("finds out within a minute, while it is open and idle", async () => {
    const { store, user } = await launchAndIdle();
    await pass(41_000);
    await signOutFromElsewhere(user);
    await pass(MINUTE);
    expect(statusOf(store)).toBe("signedOut");
    await see(/^You were signed out/);
  });

  test("doesn't ask during a session, running or paused, and finds out after it", async () => {
    const { store, user } = await launchAndIdle();
    await tap(/^Reset/);
    await signOutFromElsewhere(user);
    const calls = jest.spyOn(axios, "request");
    await pass(50_000);
    await tap("Pause");
    await pass(2 * MINUTE);
    expect(calls.mock.calls.map(([{ url }]) => url)).not.toContain("/account");
    expect(statusOf(store)).toBe("signedIn");

    await tap("Resume");
    await pass(2 * MINUTE);
    expect(statusOf(store)).toBe("signedOut");
  });

  test("doesn't ask while it is away or offline, and doesn't believe a proxy's 401", async () => {
    const { store } = await launchAndIdle();
    const calls = jest.spyOn(axios, "request");
    await goTo("background");
    await pass(MINUTE);
    await goOnline(false);
    await goTo("active");
    await pass(MINUTE);
    expect(calls.mock.calls.map(([{ url }]) => url)).not.toContain("/account");

    await standIn.fault({ mode: "proxy", status: 401 });
    await goOnline(true);
    await pass(MINUTE);
    expect(calls.mock.calls.map(([{ url }]) => url)).toContain("/account");
    expect(statusOf(store)).toBe("signedIn");
  });

  afterEach(() => jest.mocked(axios.request).mockRestore?.());
});

describe("the next member on a device", () => {
  test("gets nothing of a slow reply to the last one", async () => {
    const { store, token } = await launchAndIdle();
    const { user: next } = await standIn.signIn();
    await standIn.call("PUT", "/account", {
      token,
      data: { reminderTime: "06:15" },
    });

    let deliver;
    const slow = axios.interceptors.response.use(async (reply) => {
      if (reply.config.url === "/account" && !deliver)
        await new Promise((resolve) => (deliver = resolve));
      return reply;
    });
    const asking = store.dispatch(exchangeReminder());
    await until(() => expect(deliver).toBeDefined());
    await switchTo(store, next);
    axios.interceptors.response.eject(slow);

    deliver();
    await act(() => asking);
    expect(selectReminderTime(store.getState())).toBeNull();
    expect([...rowsOf(next).values()].join()).not.toContain("06:15");
  });

  test("has their settings saved, though the last one's couldn't be read", async () => {
    const { user } = await launchSignedIn();
    const { user: next } = await standIn.signIn();
    rowsOf(user).set("breathing", "{");
    const store = await launchApp();
    await see(/^Your settings couldn't be read/);

    await switchTo(store, next);
    await act(async () =>
      store.dispatch(breathingSettingsChanged({ minutes: 10 })),
    );
    await until(() =>
      expect(rowsOf(next).get("breathing")).toContain('"minutes":10'),
    );
    expect(screen.queryByText(/couldn't be read/)).not.toBeOnTheScreen();
    expect(rowsOf(user).get("breathing")).toBe("{");
  });
});
