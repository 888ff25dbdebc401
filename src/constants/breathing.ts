import type { PhaseKind } from "@/src/lib/breathing/pattern";

export const PHASE_LABELS: Record<PhaseKind, string> = {
  inhale: "Inhale",
  topUp: "Top up",
  holdFull: "Hold",
  exhale: "Exhale",
  holdEmpty: "Rest",
};

/** The system settings that silence haptics. */
export const HAPTIC_SETTINGS = [
  "On an iPhone, turn on Settings › Sounds & Haptics › System Haptics and Settings › Accessibility › Touch › Vibration, and turn off Low Power Mode.",
  "On Android, turn on Settings › Sound & vibration › Vibration & haptics › Touch feedback, and turn off Battery Saver.",
];
