import { setTimeout as realSleep } from "node:timers/promises";

import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";

import { App } from "@/src/app/App";
import { deviceStorage } from "@/src/services/storage/deviceStorage";
import { writeCredentials } from "@/src/services/storage/credentials";
import { launchStore } from "@/src/store/store";

import { moveClock } from "./clock";
import { standIn, withStandIn } from "./standIn";

let store: ReturnType<typeof launchStore> | null = null;

/** Sets a test file up to run the whole app against the stand-in, on a clock that the test moves. */
export function withApp() {
  withStandIn();
  // Real replies arrive between a test's steps, and React would warn of each.
  beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    await killApp();
    jest.useRealTimers();
  });
}

/** Moves the app's clock on. */
export const pass = (ms) => act(() => moveClock(ms));

/** Retries `check` while real calls finish. The app's clock moves on `stepMs` each time. */
export async function until(check, { stepMs = 20, tries = 1000 } = {}) {
  for (let left = tries; ; left--) {
    try {
      return await check();
    } catch (error) {
      if (left === 0) throw error;
    }
    await act(() => realSleep(10));
    await pass(stepMs);
  }
}

export const see = (text) => until(() => screen.getByText(text));

export const seeButton = (name) =>
  until(() => screen.getByRole("button", { name }));

export async function tap(name, role = "button") {
  const control = await until(() =>
    screen.getByRole(role as "button", { name }),
  );
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await until(() => screen.getByLabelText(label));
  await act(async () => fireEvent.changeText(input, text));
}

/** A cold start on whatever the device holds. Resolves to the store. */
export async function launchApp() {
  await killApp();
  const launched = (store = launchStore());
  render(<App store={launched} />);
  await until(() =>
    expect(launched.getState().account.status).not.toBe("opening"),
  );
  return launched;
}

/** Stops the app as the system would: nothing gets the chance to save. */
export async function killApp() {
  if (!store) return;
  // A real clock never stands still, and redux-persist writes on a timer of no delay.
  await act(() => jest.advanceTimersByTimeAsync(0));
  store.dispatch((_dispatch, _getState, context) => {
    context.current?.breathing?.dispose();
    context.current?.close("expired");
    context.slot.open = null;
  });
  store = null;
  await cleanupAsync();
  jest.clearAllTimers();
}

/** Starts the app on Home, for a member who signed in earlier. Resolves to `{store, token, user}`. */
export async function launchSignedIn(credentials?) {
  const member = credentials ?? (await standIn.signIn());
  await deviceStorage.setItem("installed", "true");
  await writeCredentials(member);
  const launched = await launchApp();
  await until(() => expect(launched.getState().records.loaded).toBe(true));
  return { ...member, store: launched };
}

/** Goes through Welcome. */
export async function signInAs(email) {
  await type("Email", email);
  await tap("Send code");
  await until(() => screen.getByLabelText("Code"));
  await type("Code", await standIn.codeFor(email));
  await until(() => expect(store!.getState().account.status).toBe("signedIn"));
}
