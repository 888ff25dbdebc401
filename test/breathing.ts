import { selectSessions } from "@/src/store/selectors/records";
import { impacts } from "./__mocks__/expo-haptics";
import { decodePulses } from "./pulseDecoder";

const STRENGTHS = { light: 1, medium: 2, heavy: 3 };

/** What the motor has played, as named phases timed from the first pulse. */
export function feltPhases() {
  const felt = impacts.map(({ at, style }) => ({
    at: at - impacts[0].at,
    strength: STRENGTHS[style],
  }));
  return decodePulses(felt).map(({ name, at }) => `${name} ${at / 1000}`);
}

export const savedSessions = (store) => selectSessions(store.getState());
