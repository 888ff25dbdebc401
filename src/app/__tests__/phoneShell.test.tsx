import { readFileSync } from "node:fs";

import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  Platform,
} from "react-native";

import Header from "@/src/components/common/Header";
import { PRIVACY } from "@/src/constants/privacy";
import {
  launchApp,
  launchSignedIn,
  see,
  seeButton,
  tap,
  withApp,
} from "@/test/app";

withApp();

const onAndroid = Platform.OS === "android" ? test : test.skip;
const onIos = Platform.OS === "ios" ? test : test.skip;

const isNative = (node) => typeof node.type === "string";
const nativeParent = ({ parent }) =>
  isNative(parent) ? parent : nativeParent(parent);

test.each([
  ["Settings", "button", "Sign out"],
  ["Breathe", "tab", "Start"],
])("%s ends exactly at the keyboard", async (title, role, lastButton) => {
  const [headerHeight, keyboardTop, windowHeight] = [131, 508, 844];
  await launchSignedIn();
  await tap(title, role);
  await seeButton(lastButton);
  const header = screen
    .UNSAFE_getAllByType(Header)
    .find(({ props }) => props.title === title);
  const [page] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .findAll(isNative);
  // A layout is relative to the parent, so it counts the header only if that holds the header too.
  const y = nativeParent(page).findAllByType(Header).length ? headerHeight : 0;
  const layOut = (view, layout) =>
    act(async () =>
      fireEvent(view, "layout", { persist() {}, nativeEvent: { layout } }),
    );
  await layOut(nativeParent(header), { y: 0, height: headerHeight });
  await layOut(page, { y, height: windowHeight - headerHeight });

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow",
      { endCoordinates: { screenY: keyboardTop } },
    ),
  );
  expect(page).toHaveStyle({ paddingBottom: windowHeight - keyboardTop });
});

onIos(
  "only a swipe from the edge goes back, and none leaves a session",
  async () => {
    const top = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1).props;
    await launchSignedIn();
    await tap("Settings");
    // Left unset, this is true from iOS 26.
    expect(top().fullScreenSwipeEnabled).toBe("false");
    expect(top().gestureEnabled).not.toBe(false);
    await tap("Back");
    await tap("Reset");
    expect(top().gestureEnabled).toBe(false);
  },
);

test("Settings shows every word of the prose in PRIVACY.md, and none of its markup", async () => {
  await launchSignedIn();
  await tap("Settings");
  await tap("Privacy");
  const shown = nativeParent(await see("Export and deletion"))
    .findAllByType("Text")
    .flatMap(({ children }) => children)
    .join(" ");
  const [prose] = readFileSync("PRIVACY.md", "utf8").split("\n---\n");
  const written = prose.replace(/^# .*/, "");
  expect(shown.match(/\w+/g)).toEqual(written.match(/\w+/g));
  expect(shown).not.toMatch(/[#*`|[\]]/);
});

onAndroid(
  "Health Connect's link shows the policy at a launch or later, signed in or not",
  async () => {
    Linking.getInitialURL.mockResolvedValueOnce(PRIVACY.url);
    Linking.addEventListener.mockClear();
    const open = (url) =>
      act(async () =>
        Linking.addEventListener.mock.calls.forEach(([, listener]) =>
          listener({ url }),
        ),
      );
    await launchApp();
    await see("Export and deletion");
    await tap("Close");
    await open("https://example.com/privacy");
    expect(screen.queryByText("Export and deletion")).not.toBeOnTheScreen();
    await open(PRIVACY.url);
    await see("Export and deletion");
  },
);
