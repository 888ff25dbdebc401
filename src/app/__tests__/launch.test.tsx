import { launchApp, launchSignedIn, see, until, withApp } from "@/test/app";
import { standIn } from "@/test/standIn";
import { saveMood } from "@/src/store/thunks/records";
import { act } from "@testing-library/react-native";

withApp();

test("a new install opens on Welcome", async () => {
  await launchApp();
  expect(await see(/Calmer in about a minute/)).toBeOnTheScreen();
});

test("a record is saved, counted in the streak, and sent", async () => {
  const { store, token } = await launchSignedIn();
  await see("Streak: 0 days");
  await act(() => store.dispatch(saveMood({ mood: 4, tags: [], note: "" })));
  await see("Streak: 1 day");
  await until(() =>
    expect(store.getState().records.moods[0].syncState).toBe("synced"),
  );
  expect(await standIn.records("moods", token)).toMatchObject([{ mood: 4 }]);
});
