import { act, screen } from "@testing-library/react-native";
import { FlatList, RefreshControl } from "react-native";

import { aMood, aReflection } from "@/server/__tests__/support/records";
import { localDateOf } from "@/src/lib/calendar";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import {
  launchSignedIn,
  see,
  seeButton,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import {
  BODY,
  entry,
  headings,
  labelled,
  launchWith,
  leaveBy,
  put,
  valueOf,
} from "@/test/journal";
import { standIn } from "@/test/standIn";

withApp();

test("the list is newest first, and search narrows it", async () => {
  await launchWith([
    aReflection({ title: "Café", createdAt: "2026-03-02T08:00:00Z" }),
    aReflection({
      title: "Oldest",
      body: "100% (really) at the cafe",
      createdAt: "2026-03-01T08:00:00Z",
    }),
    aReflection({ title: "Newest", createdAt: "2026-03-02T08:00:00.500Z" }),
  ]);
  await until(() => expect(headings()).toEqual(["Newest", "Café", "Oldest"]));
  await type("Search", "CAFE");
  expect(headings()).toEqual(["Café", "Oldest"]);
  await type("Search", "% (");
  expect(headings()).toEqual(["Oldest"]);
  await type("Search", "*");
  await see("No reflections match");
  await tap("Clear search");
  expect(headings()).toHaveLength(3);
});

test("a search finds words in any order from the top, and gives way to a new reflection", async () => {
  const scrolls = jest.spyOn(FlatList.prototype, "scrollToOffset");
  await launchWith([
    aReflection(),
    aReflection({ title: "Walk", body: "Walked the dog by the river" }),
  ]);
  await labelled(entry("Morning"));
  await type("Search", "river dog");
  expect(headings()).toEqual(["Walk"]);
  expect(scrolls).toHaveBeenCalledWith({ offset: 0, animated: false });

  await tap("New");
  await type(BODY, "Tea");
  await leaveBy("Done");
  await labelled(entry("Tea"));
  expect(await valueOf("Search")).toBe("");
});

test("a synced row says so only in its name", async () => {
  await launchWith([aReflection()]);
  await labelled(entry("Morning", "Synced"));
  expect(screen.queryByText("Synced")).not.toBeOnTheScreen();
});

test("opening Reflect and pulling it bring what another device wrote", async () => {
  const pullDown = () =>
    act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  const app = await launchSignedIn();
  await tap("Reflect", "tab");
  await see("Your first reflection starts here");
  await put(app, "reflections", [aReflection({ title: "Pulled" })]);
  await pullDown();
  await labelled(entry("Pulled"));

  await tap("Home", "tab");
  await put(app, "reflections", [aReflection({ title: "Opened" })]);
  await tap("Reflect", "tab");
  await labelled(entry("Opened"));

  await until(() =>
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    ),
  );
  setConnected(false);
  await pullDown();
  await see(/Couldn't refresh/);
});

test.each([
  ["Reflect", entry("Morning")],
  ["Insights", "Check-ins: 1"],
])(
  "on a new device, %s doesn't take a failed load for an empty account",
  async (name, loaded) => {
    const member = await standIn.signIn();
    await put(member, "reflections", [aReflection()]);
    await put(member, "moods", [aMood({ localDate: localDateOf(new Date()) })]);
    await standIn.fault({ mode: "fail", method: "GET" });
    await launchSignedIn(member);
    await tap(name, "tab");
    await see(/couldn't be loaded yet/);
    expect(
      screen.queryByText(
        /Your first reflection|Check in a few times|Current streak/,
      ),
    ).not.toBeOnTheScreen();
    if (name === "Reflect") await seeButton("New");

    await standIn.fault({ mode: "none" });
    await tap("Retry");
    await labelled(loaded);
    await until(() =>
      expect(
        screen.queryByText(/couldn't be loaded yet/),
      ).not.toBeOnTheScreen(),
    );
  },
);
