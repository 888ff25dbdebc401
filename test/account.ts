import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { act } from "@testing-library/react-native";

import { openAccountStorage } from "@/src/services/storage/accountStorage";
import { selectOutboxCounts } from "@/src/store/records/selectors";
import { saveMood, saveReflection } from "@/src/store/records/thunks";
import { disk } from "./__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "./__mocks__/@react-native-community/netinfo";
import { files } from "./__mocks__/expo-file-system";
import { keychain } from "./__mocks__/expo-secure-store";
import { tap, type, until } from "./app";
import { standIn } from "./standIn";

export const goOnline = (online) => act(async () => setConnected(online));

export const checkIn = (store, note) =>
  act(() => store.dispatch(saveMood({ mood: 3, tags: [], note })));

export const synced = (store) =>
  until(() => {
    expect(store.getState().records.loaded).toBe(true);
    expect(selectOutboxCounts(store.getState()).unsent).toBe(0);
  });

/** Leaves the device offline, with the check-ins "sent" and "unsent". */
export async function oneSentOneNot(store) {
  await checkIn(store, "sent");
  await synced(store);
  await goOnline(false);
  await checkIn(store, "unsent");
}

export const notesShown = (store) =>
  store
    .getState()
    .records.moods.map(({ record }) => record.note)
    .sort();

export const rowsOf = (user) => disk.rows(`account-${user.id}`);

export const notesStored = (user) =>
  [...rowsOf(user)]
    .filter(([key]) => key.startsWith("moods:"))
    .map(([, text]) => JSON.parse(text).value.record.note)
    .sort();

export const notesOnServer = async (token) =>
  (await standIn.records("moods", token)).map(({ note }) => note).sort();

export const VOICE = readFileSync(
  "src/services/records/__tests__/samples/silence.m4a",
);

/** Saves a reflection with a voice note. */
export async function speak({ store, user }) {
  const voicePath = `${randomUUID()}.m4a`;
  await openAccountStorage(user.id).voices.write(voicePath, VOICE);
  const now = new Date().toISOString();
  const reflection: any = {
    id: randomUUID(),
    body: "Spoken ✨",
    voicePath,
    voiceDurationS: 1,
    createdAt: now,
    updatedAt: now,
  };
  await act(() => store.dispatch(saveReflection(null, reflection)));
  return reflection;
}

export async function askToDelete(word = "DELETE") {
  await tap("Settings");
  await tap("Delete account");
  await type("Type DELETE", word);
  await tap("Delete for good");
}

export const deleteElsewhere = async ({ email }) =>
  standIn.call("DELETE", "/account", await standIn.signIn(email));

export const expectNothingLeft = (user) =>
  until(() => {
    expect([rowsOf(user).size, files.size, keychain.size]).toEqual([0, 0, 0]);
    expect([...disk.rows("device")].join()).not.toContain(user.id);
  });
