import { selectSessions } from "@/src/store/records/selectors";
import { downloads } from "./__mocks__/expo-file-system";
import { launchSignedIn, see, tap, until } from "./app";
import { lockScreenPlayer } from "./audio/player";

export const sounding = (from = /./) =>
  until(() =>
    expect(lockScreenPlayer()).toMatchObject({
      playing: true,
      uri: expect.stringMatching(from),
    }),
  );
export const sessionsAre = (store, expected) =>
  until(() => expect(selectSessions(store.getState())).toMatchObject(expected));
export const about = (seconds) => expect.closeTo(seconds, -0.8);

export async function openRain() {
  const member = await launchSignedIn();
  await tap("Sounds", "tab");
  await tap(/^Gentle rain,/);
  return member;
}

export async function playRain() {
  const member = await openRain();
  await sounding(/^file:/);
  await see("Saved offline");
  return member;
}

export function holdDownloads() {
  let release;
  downloads.before = new Promise((done) => (release = done));
  return release;
}
