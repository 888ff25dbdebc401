import { act, fireEvent, screen } from "@testing-library/react-native";

import { seeButton, see, tap, until, pass, withApp } from "@/test/app";
import { othersSilenced } from "@/test/audio/mode";
import { lockScreenPlayer, players } from "@/test/audio/player";
import { remote } from "@/test/audio/system";
import { endSession, setBreathing } from "@/test/breathing";
import { restartJsTimers, stopJsTimers } from "@/test/jsTimers";

import { about, playRain, sessionsAre, sounding } from "@/test/sounds";

withApp();

async function setTimer() {
  await tap("15 min", "radio");
  await see(/^Fades out at/);
}

test("with Loop off and no JavaScript timer running, the timer gives 15 minutes of sound, and fades out", async () => {
  const { store } = await playRain();
  await act(async () =>
    fireEvent(screen.getByLabelText("Volume"), "valueChange", 0.6),
  );
  await tap("Loop", "switch");
  await setTimer();
  await see("Repeats until the timer ends");
  const player = lockScreenPlayer();
  const { endsAt } = store.getState().sounds.timer;
  const volumes = [];
  stopJsTimers();
  await act(async () => {
    while (player.playing && volumes.length < 2000) {
      volumes.push(player.volume);
      jest.advanceTimersByTime(500);
      await new Promise((done) => setImmediate(done));
    }
  });
  expect(Math.floor((Date.now() - endsAt) / 500)).toBe(0);
  restartJsTimers();
  expect(volumes).toEqual([...volumes].sort((a, b) => b - a));
  expect(volumes.at(-42)).toBe(0.6);
  expect(volumes.at(-1)).toBeLessThan(0.01);
  await sessionsAre(store, [{ completed: true, durationS: about(900) }]);
  expect(screen.getByRole("radio", { name: "Off" })).toBeChecked();
  await see("Plays once");
});

test("a timer that ran out during a pause doesn't stop what the lock screen resumes", async () => {
  await playRain();
  await setTimer();
  await act(async () => remote("pause"));
  await seeButton("Play");
  jest.setSystemTime(Date.now() + 16 * 60_000);
  await act(async () => remote("play"));
  await seeButton("Pause");
  expect(lockScreenPlayer()).toMatchObject({ playing: true, volume: 0.8 });
  expect(screen.getByRole("radio", { name: "Off" })).toBeChecked();
});

test("after a pause and 8 hours' sleep, another track plays", async () => {
  await playRain();
  await setTimer();
  await tap("Pause");
  await tap("Close");
  jest.setSystemTime(Date.now() + 8 * 3_600_000);
  await tap(/^Ocean waves,/);
  await sounding();
  await pass(2000);
  expect(lockScreenPlayer()).toMatchObject({
    playing: true,
    volume: 0.8,
    lockScreen: { title: "Ocean waves" },
  });
});

test("a paused sound's timer holds through tones, which leave other music alone, and through clearing the cache", async () => {
  const { store } = await playRain();
  await setTimer();
  await tap("Pause");
  await tap("Close");
  await setBreathing(store, { tones: true });
  await tap("Home", "tab");
  await tap(/^Reset/);
  await until(() =>
    expect([...players].some(({ playing }) => playing)).toBe(true),
  );
  expect(othersSilenced()).toBe(false);
  await pass(10_000);
  await endSession();
  await tap("Done");
  await see(/^Paused · Timer ends \d/);

  await tap("Settings");
  await tap("Clear audio cache");
  await see("Empty");
  await tap("Back");
  await see(/^Last played · Timer ends \d/);
  await tap("Play Gentle rain");
  await sounding();
  jest.setSystemTime(Date.now() + 15 * 60_000);
  await see("Last played");
  expect(lockScreenPlayer()).toBeUndefined();
});
