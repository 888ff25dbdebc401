import type { MoodTag } from "../vocabulary";

const MOOD_NAMES = ["Rough", "Low", "Okay", "Good", "Great"];

export const MOODS = MOOD_NAMES.map((_, index) => index + 1);

export function moodName(mood: number): string {
  return MOOD_NAMES[Math.round(mood) - 1] ?? "";
}

/** Rough or Low. */
export const isLow = (mood: number): boolean => mood <= 2;

export function tagName(tag: MoodTag): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}
