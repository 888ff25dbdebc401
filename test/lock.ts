import { act, screen } from "@testing-library/react-native";

import { changeTimeout, turnLockOn } from "@/src/store/lock/thunks";
import { launchSignedIn, pass, tap, type, until } from "./app";
import { setAppState } from "./device";

export const PIN = "4781";

/** On Home, with a lock set. */
export async function launchWithLock(timeoutMin, method = "pin") {
  const member = await launchSignedIn();
  await act(async () => {
    await member.store.dispatch(turnLockOn(PIN, method));
    await member.store.dispatch(changeTimeout(timeoutMin));
  });
  return member;
}

export const goTo = (state) => act(async () => setAppState(state));

export async function leaveFor(ms) {
  await goTo("background");
  await pass(ms);
  await goTo("active");
}

export async function enterPin(pin, submit = "Unlock") {
  await type("PIN", pin);
  await tap(submit);
}

export async function forgetPin() {
  await tap("Forgot PIN");
  await tap("Sign out");
}

export const expectLocked = () =>
  until(() => {
    expect(screen.getByText("Locked")).toBeOnTheScreen();
    expect(screen.queryByText(/^Streak/)).not.toBeOnTheScreen();
  });

export const expectOpen = () =>
  until(() => {
    expect(screen.queryByText("Locked")).not.toBeOnTheScreen();
    expect(screen.getByText(/^Streak/)).toBeOnTheScreen();
  });
