import { applyMode, yieldToOtherApps } from "./mode";
import type { AudioMode, AudioUse } from "./types";

// The one owner of the device's audio. Each player and the recorder makes a claim on it, and the
// audio mode and the lock screen follow from all the claims together.

/** "interrupted" is a pause from outside the app: a call, headphones or the lock screen. */
type Activity = "new" | "playing" | "paused" | "interrupted";

export interface LockScreenControls {
  show(): void;
  hide(forAnother: boolean): void;
}

export interface AudioClaim {
  set(activity: Activity): void;
  hasLockScreen(): boolean;
  isSettled(): boolean;
  /** Resolves once the device is in the mode that the claims need, and rejects if it refuses. */
  settled(): Promise<void>;
  release(): Promise<void>;
}

interface Claimant {
  use: AudioUse;
  activity: Activity;
  controls?: LockScreenControls;
}

export type VoiceEvent = "began" | "ended" | "interrupted";

const claimants = new Set<Claimant>();
const voiceListeners = new Set<(event: VoiceEvent) => void>();
let changing: Promise<void> | null = null;
let appliedMode: AudioMode = "idle";
let yielded = true;
let onLockScreen: Claimant | undefined;

const claiming = (...uses: AudioUse[]): Claimant[] =>
  [...claimants].filter(({ use }) => uses.includes(use));
const isClaimed = (...uses: AudioUse[]): boolean =>
  claiming(...uses).length > 0;

function neededMode(): AudioMode {
  if (isClaimed("recording")) return "recording";
  if (isClaimed("backgroundTones", "voice")) return "exclusive";
  const sounds = claiming("sound");
  if (sounds.some(({ activity }) => activity === "playing")) return "exclusive";
  if (isClaimed("mixingTones")) return "mixing";
  // Lock-screen controls work only in this mode.
  return sounds.length > 0 ? "exclusive" : "idle";
}

/** Whether to leave the audio to other apps. That gives up the lock screen, so not while something may be resumed from there. */
function shouldYield(): boolean {
  return [...claimants].every(
    ({ use, activity }) => activity === "paused" && use !== "backgroundTones",
  );
}

const mustYield = (): boolean => !yielded && shouldYield();
const mustChange = (): boolean => mustYield() || appliedMode !== neededMode();
const isSettled = (): boolean => !changing && !mustChange();

async function makeChanges(): Promise<void> {
  try {
    while (mustChange()) {
      if (mustYield()) {
        yielded = true;
        await yieldToOtherApps().catch(() => undefined);
      } else {
        const mode = neededMode();
        await applyMode(mode);
        appliedMode = mode;
      }
    }
  } finally {
    changing = null;
  }
}

/** Brings the device to the mode that the claims need, one change at a time. */
async function settle(): Promise<void> {
  yielded &&= shouldYield();
  if (mustChange()) changing ??= makeChanges();
  await changing;
}

/** Gives the lock screen to background tones, or else to a sound. Neither has it until it has played. */
function assignLockScreen(): void {
  const next = [...claiming("sound"), ...claiming("backgroundTones")]
    .filter(({ activity }) => activity !== "new")
    .pop();
  if (next === onLockScreen) return;
  onLockScreen?.controls?.hide(next !== undefined);
  next?.controls?.show();
  onLockScreen = next;
}

function change(claimant: Claimant, apply: () => void): Promise<void> {
  const hadVoice = isClaimed("voice", "recording");
  apply();
  if (hadVoice !== isClaimed("voice", "recording")) {
    const ending =
      claimant.activity === "interrupted" ? "interrupted" : "ended";
    for (const listener of voiceListeners)
      listener(hadVoice ? ending : "began");
  }
  assignLockScreen();
  // Whoever needs the mode asks again through `settled`, and learns of a refusal there.
  return settle().catch(() => undefined);
}

export function claimAudio(
  use: AudioUse,
  controls?: LockScreenControls,
): AudioClaim {
  const claimant: Claimant = { use, activity: "new", controls };
  void change(claimant, () => claimants.add(claimant));
  return {
    set(activity) {
      if (activity !== claimant.activity)
        void change(claimant, () => (claimant.activity = activity));
    },
    hasLockScreen: () => onLockScreen === claimant,
    isSettled,
    settled: settle,
    release: () => change(claimant, () => claimants.delete(claimant)),
  };
}

/** Tells when the recording or playing of voice notes begins and ends. Returns the way to stop. */
export function listenForVoice(
  listener: (event: VoiceEvent) => void,
): () => void {
  voiceListeners.add(listener);
  return () => voiceListeners.delete(listener);
}
