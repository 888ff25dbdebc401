import { act, fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { closeAccount } from "@/src/store/account/lifecycle";
import { setReminder } from "@/src/store/reminder/thunks";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { notifications } from "@/test/__mocks__/expo-notifications";
import {
  launchApp,
  launchSignedIn,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { setAppState } from "@/test/device";
import { standIn } from "@/test/standIn";

withApp();

const scheduledAre = (...times) =>
  until(() =>
    expect(
      [...notifications.scheduled.values()].map(({ trigger }) => trigger),
    ).toMatchObject(
      times.map(([hour, minute]) => ({ type: "daily", hour, minute })),
    ),
  );
const serverHas = (token, reminderTime) =>
  until(async () =>
    expect(await standIn.call("GET", "/account", { token })).toMatchObject({
      reminderTime,
    }),
  );

async function turnOn() {
  await tap("Settings");
  await tap("Daily reminder", "switch");
  await tap("Set");
}

test("setting, changing and clearing the time leaves exactly what was chosen", async () => {
  const { token, user } = await launchSignedIn();
  expect(notifications.prompts).toBe(0);
  await turnOn();
  await scheduledAre([20, 0]);
  expect(notifications.prompts).toBe(1);
  expect(screen.queryByText(/may show it later/) !== null).toBe(
    Platform.OS === "android",
  );
  expect([...notifications.scheduled.values()][0].content.sound).toBe(true);
  expect(JSON.stringify([...notifications.scheduled.values()])).not.toContain(
    user.email,
  );

  await tap("Change time");
  await act(async () =>
    fireEvent(
      screen.UNSAFE_getAllByProps({ confirmLabel: "Set" })[0],
      "confirm",
      {
        hours: 7,
        minutes: 5,
      },
    ),
  );
  await see(/^Every day at 0?7:05/);
  await scheduledAre([7, 5]);
  await serverHas(token, "07:05");

  await tap("Daily reminder", "switch");
  await scheduledAre();
  await serverHas(token, null);
});

test("a time set offline is scheduled again at launch, and sent when the connection returns", async () => {
  const { token } = await launchSignedIn();
  await act(async () => setConnected(false));
  await turnOn();
  await scheduledAre([20, 0]);
  notifications.scheduled.clear();
  await launchApp();
  await scheduledAre([20, 0]);
  await serverHas(token, null);
  await act(async () => setConnected(true));
  await serverHas(token, "20:00");
});

test("a refusal is explained, and the reminder starts once the system allows it", async () => {
  notifications.answer = "denied";
  await launchSignedIn();
  await turnOn();
  await see(/notifications aren't allowed/);
  await scheduledAre();
  await tap("Allow");
  await until(() => expect(openSettings).toHaveBeenCalled());

  notifications.permission = "granted";
  await act(async () => setAppState("active"));
  await scheduledAre([20, 0]);
  await until(() =>
    expect(
      screen.queryByText(/notifications aren't allowed/),
    ).not.toBeOnTheScreen(),
  );
});

test("a time from another device is taken up, and one that isn't a time is refused", async () => {
  notifications.permission = "granted";
  const member = await standIn.signIn();
  await standIn.call("PUT", "/account", {
    token: member.token,
    data: { reminderTime: "06:30" },
  });
  const { store } = await launchSignedIn(member);
  await scheduledAre([6, 30]);
  await expect(store.dispatch(setReminder("25:00"))).rejects.toThrow(
    "A time must be like 08:30.",
  );
  await scheduledAre([6, 30]);
});

test.each(["signedOut", "deleted"])(
  "closing the account as %s cancels it",
  async (reason) => {
    const { store } = await launchSignedIn();
    await act(() => store.dispatch(setReminder("09:00")));
    await scheduledAre([9, 0]);
    await act(() => store.dispatch(closeAccount(reason)));
    await scheduledAre();
  },
);
