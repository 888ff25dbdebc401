import type { PhaseKind } from "@/src/lib/breathing/pattern";

export const PHASE_LABELS: Record<PhaseKind | "topUp", string> = {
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

/** How much of the accent the breathing circle has. It keeps a contrast of 3 with every ground. */
export const CIRCLE_OPACITY = 0.68;
