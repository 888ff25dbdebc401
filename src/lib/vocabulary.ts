/** The fixed lists, in the order in which they are shown and in which ties are broken. */
export const MOOD_TAGS = [
  "work",
  "sleep",
  "family",
  "health",
  "other",
] as const;
export type MoodTag = (typeof MOOD_TAGS)[number];

export const SOUND_CATEGORIES = [
  "rain",
  "nature",
  "white_noise",
  "focus",
  "soundscapes",
  "sleep",
] as const;
export type SoundCategory = (typeof SOUND_CATEGORIES)[number];

export const BADGE_CODES = [
  "first_breath",
  "streak_3",
  "streak_7",
  "streak_30",
  "minutes_100",
  "reflections_10",
  "checkins_30",
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

/** Each is also the path of its API route. */
export const RECORD_KINDS = ["sessions", "moods", "reflections"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
