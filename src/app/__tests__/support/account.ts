import { act } from "@testing-library/react-native";

import { selectOutboxCounts } from "@/src/store/selectors/records";
import { saveMood } from "@/src/store/thunks/records";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { until } from "@/test/app";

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
