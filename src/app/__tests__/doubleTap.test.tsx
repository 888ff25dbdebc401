import { act, fireEvent, screen } from "@testing-library/react-native";

import { launchSignedIn, seeButton, until, withApp } from "@/test/app";

withApp();

let timestamp = 0;

/** As React Native delivers a tap: each view above the control may take it first, from the root down. */
async function touch(
  name,
  { afterMs = 1000, pageX = 100, role = "button" } = {},
) {
  const control = await until(() => screen.getByRole(role, { name }));
  timestamp += afterMs;
  const event = { nativeEvent: { pageX, pageY: 700, timestamp } };
  const above = [];
  for (let view = control.parent; view; view = view.parent)
    if (view.type === "View") above.unshift(view.props);
  const taken = above.some((view) =>
    view.onStartShouldSetResponderCapture?.(event),
  );
  if (!taken) await act(async () => fireEvent.press(control));
  for (const view of above) view.onTouchEndCapture?.(event);
}

const shown = (name) => screen.queryByRole("button", { name }) !== null;

test("the second tap of a double tap doesn't reach the next screen, and a later one does", async () => {
  await launchSignedIn();
  await touch("Reset");
  await touch("Pause", { afterMs: 150 });
  expect(shown("Resume")).toBe(false);
  await touch("Pause", { afterMs: 250 });
  expect(shown("Resume")).toBe(true);
});

test("a quick tap on another place counts", async () => {
  await launchSignedIn();
  await touch("Reset");
  await touch("Pause", { afterMs: 150, pageX: 250 });
  expect(shown("Resume")).toBe(true);
});

test("a second tap reaches neither a dialog nor what it covered", async () => {
  await launchSignedIn();
  await touch("Settings");
  await touch("Delete account");
  await touch("Cancel", { afterMs: 150 });
  await seeButton("Cancel");
  await touch("Cancel");
  await touch("Delete account", { afterMs: 150 });
  expect(shown("Cancel")).toBe(false);
});

test("quick taps on controls that stay all count", async () => {
  const { store } = await launchSignedIn();
  await touch("Settings");
  await touch("Dark", { role: "radio" });
  await touch("Auto", { role: "radio", afterMs: 150 });
  expect(store.getState().deviceSettings.themeMode).toBe("auto");
});
