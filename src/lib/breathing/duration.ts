import { foldDigits } from "../typed";

export const QUICK_MINUTES = [1, 3, 5, 10, 20, 60];
export const BAD_MINUTES = "Choose a whole number of minutes from 1 to 60.";

export function isValidMinutes(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 1 && minutes <= 60;
}

/** Reads "7", " 07 ", "7 min" or "٧". Null for anything that isn't a valid duration. */
export function parseMinutes(typed: string): number | null {
  const minutes = Number(
    /^(\d+)(?:[.,]0)?\s*(?:m|mins?|minutes?)?\.?$/i.exec(
      foldDigits(typed),
    )?.[1],
  );
  return isValidMinutes(minutes) ? minutes : null;
}
