import { act } from "@testing-library/react-native";

import { selectSessions } from "@/src/store/records/selectors";
import { breathingSettingsChanged } from "@/src/store/slices/breathingSettingsSlice";

import { impacts } from "./__mocks__/expo-haptics";
import { tap } from "./app";
import { decodePulses } from "./pulseDecoder";
import { vibration } from "./vibration";

const STRENGTHS = { soft: 0.5, light: 1, medium: 2, heavy: 3 };

/** What the motor has played, by impact or by pattern, on the monotonic clock. */
export const feltPulses = () =>
  [
    ...impacts.map(({ at, style }) => ({ at, strength: STRENGTHS[style] })),
    ...vibration.buzzes
      .filter(({ at, width }) => at <= performance.now() && width >= 20)
      .map(({ at, width }) => ({ at, strength: width / 25 })),
  ].sort((a, b) => a.at - b.at);

/** The same as named phases, timed from the first. Ticks are left out. */
export function feltPhases() {
  const felt = decodePulses(feltPulses()).filter(({ name }) => name !== "tick");
  return felt.map(
    ({ name, at }) => `${name} ${Math.round(at - felt[0].at) / 1000}`,
  );
}

export const savedSessions = (store) => selectSessions(store.getState());

export const setBreathing = (store, change) =>
  act(async () => store.dispatch(breathingSettingsChanged(change)));

export async function endSession() {
  await tap("End");
  await tap("End and save");
}
