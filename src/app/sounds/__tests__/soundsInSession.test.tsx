import { act, fireEvent, screen } from "@testing-library/react-native";

import { DAY_MS } from "@/src/lib/calendar";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { lockScreenPlayer, players } from "@/test/audio/player";
import { remote, unplugHeadphones } from "@/test/audio/system";
import { endSession, setBreathing } from "@/test/breathing";
import { expectLocked, launchWithLock, leaveFor } from "@/test/lock";
import { playRain, sounding } from "@/test/sounds";
import { standIn } from "@/test/standIn";

withApp();

const track = () => [...players].find(({ uri }) => /\.flac|http/.test(uri));
const playing = () => [...players].filter((each) => each.playing).length;

async function outside(action) {
  await act(async () => action());
  await pass(2000);
}

async function resetWithTones(store) {
  await setBreathing(store, { tones: true, whenLocked: true });
  await tap("Home", "tab");
  await tap(/^Reset/);
  await pass(3000);
}

async function resetOverRain() {
  const { store } = await playRain();
  await tap("Close");
  await resetWithTones(store);
  await until(() => expect(playing()).toBe(2));
  return store;
}

test("the rain that unplugged headphones paused comes back with the session, but one paused earlier doesn't", async () => {
  await resetOverRain();
  await outside(unplugHeadphones);
  expect(playing()).toBe(0);
  await outside(() => remote("play"));
  expect(playing()).toBe(2);

  await outside(() => track().setGoing(false));
  await outside(unplugHeadphones);
  await outside(() => remote("play"));
  expect([playing(), track().playing]).toEqual([1, false]);
});

test("a rain that one session paused isn't started by a later one", async () => {
  const store = await resetOverRain();
  await pass(25_000);
  await outside(() => remote("toggle"));
  await endSession();
  await tap("Done");
  await resetWithTones(store);
  await tap("Pause");
  await tap("Resume");
  await pass(5000);
  expect([playing(), track().playing]).toEqual([1, false]);
});

test("a track is chosen from inside a session, even one begun before the list had come", async () => {
  await standIn.fault({ mode: "fail", path: "/sounds", times: 1 });
  const { store } = await launchSignedIn();
  await tap(/^Reset/);
  expect(store.getState().catalogue.sounds).toEqual([]);
  await tap("Sound");
  await tap("Gentle rain", "radio");
  await sounding();
  expect(screen.queryByRole("radio", { name: "Pink noise" })).toBeNull();

  await act(async () => setConnected(false));
  await tap("Ocean waves", "radio");
  await see("Ocean waves can't be played just now.");
  expect(screen.getByRole("radio", { name: "Gentle rain" })).toBeChecked();
  await tap("Pause Gentle rain");
  expect(playing()).toBe(0);
  expect(store.getState().breathing.pacing.status).toBe("running");
});

test("after expiry, a paused premium track plays neither from the session nor from the lock screen", async () => {
  const member = await standIn.signIn();
  await standIn.call("PUT", "/entitlement", {
    token: member.token,
    data: {
      productId: "premium_monthly",
      expiresAt: new Date(Date.now() + 60_000 - 3 * DAY_MS).toISOString(),
    },
  });
  await launchSignedIn(member);
  await tap("Sounds", "tab");
  await tap("Pink noise, 1:00 loop, Premium");
  await sounding(/^file:/);
  await tap("Pause");
  await tap("Close");
  await pass(60_000);

  await tap("Home", "tab");
  await tap(/^Reset/);
  await tap("Sound");
  await see("Pink noise needs Premium.");
  for (const role of ["button", "radio"])
    expect(screen.queryByRole(role, { name: /Pink noise$/ })).toBeNull();
  await outside(() => remote("play"));
  expect([playing(), lockScreenPlayer()]).toEqual([0, undefined]);
});

test("a remembered volume of 0 is pointed out", async () => {
  await playRain();
  await act(async () =>
    fireEvent(screen.getByLabelText("Volume"), "valueChange", 0),
  );
  await see(/^Volume is at 0\. Slide it up/);
  await pass(1000);
  await launchApp();
  await tap("Play Gentle rain");
  await see("Playing · Volume is at 0");
});

test("a playing sound can be paused from the app's lock, which stays locked", async () => {
  await launchWithLock(0);
  await tap("Sounds", "tab");
  await tap(/^Gentle rain,/);
  await sounding(/^file:/);
  await leaveFor(1000);
  await tap("Pause sound");
  expect(playing()).toBe(0);
  await expectLocked();
});
