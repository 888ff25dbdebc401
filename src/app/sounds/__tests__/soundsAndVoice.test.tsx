import { act } from "@testing-library/react-native";

import { pass, seeButton, tap, until, withApp } from "@/test/app";
import { lockScreenPlayer, players } from "@/test/audio/player";
import { unplugHeadphones } from "@/test/audio/system";

import { playRain, sounding } from "@/test/sounds";

withApp();

const heard = () =>
  [...players]
    .filter(({ playing }) => playing)
    .map((player) => (player === lockScreenPlayer() ? "rain" : "note"));

async function recordThenPlay() {
  await tap("Close");
  await tap("Reflect", "tab");
  await tap("New");
  await tap(/^Record/);
  await seeButton(/^Stop/);
  await pass(5000);
  expect(heard()).toEqual([]);
  await tap(/^Stop/);
  await seeButton(/^Play/);
  await pass(500);
  const between = heard();
  await tap(/^Play/);
  await until(() => expect(heard()).toEqual(["note"]));
  return between;
}

test("the rain pauses for a recording and for its playback, and resumes after each", async () => {
  await playRain();
  expect(await recordThenPlay()).toEqual(["rain"]);
  await pass(6000);
  await sounding();
});

test("a rain that the member paused stays paused", async () => {
  await playRain();
  await tap("Pause");
  expect(await recordThenPlay()).toEqual([]);
  await pass(7000);
  expect(heard()).toEqual([]);
});

test("when headphones go, neither the note nor the rain plays aloud", async () => {
  await playRain();
  await recordThenPlay();
  await act(async () => unplugHeadphones());
  await pass(1000);
  expect(heard()).toEqual([]);
});
