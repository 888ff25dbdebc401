import { applyMode, yieldToOtherApps } from "./session";
import type { AudioMode, AudioUse } from "./types";

// The one owner of the device's audio. Each player and the recorder holds a share of it, and the
// audio mode and the lock screen follow from all the holds together.

/** "interrupted" is a pause from outside the app: a call, headphones or the lock screen. */
type Activity = "new" | "playing" | "paused" | "interrupted";

export interface LockScreenControls {
  show(): void;
  hide(forAnother: boolean): void;
}

export interface AudioHold {
  set(activity: Activity): void;
  hasLockScreen(): boolean;
  isSettled(): boolean;
  /** Resolves once the device is in the mode that the holds need, and rejects if it refuses. */
  settled(): Promise<void>;
  release(): Promise<void>;
}

interface Holder {
  use: AudioUse;
  activity: Activity;
  controls?: LockScreenControls;
}

export type VoiceEvent = "began" | "ended" | "interrupted";

const holders = new Set<Holder>();
const voiceListeners = new Set<(event: VoiceEvent) => void>();
let changing: Promise<void> | null = null;
let appliedMode: AudioMode = "idle";
let yielded = true;
let onLockScreen: Holder | undefined;

const holding = (...uses: AudioUse[]): Holder[] =>
  [...holders].filter(({ use }) => uses.includes(use));
const isHeld = (...uses: AudioUse[]): boolean => holding(...uses).length > 0;

function neededMode(): AudioMode {
  if (isHeld("recording")) return "recording";
  if (isHeld("lockedGuide", "voice")) return "exclusive";
  const sounds = holding("sound");
  if (sounds.some(({ activity }) => activity === "playing")) return "exclusive";
  if (isHeld("mixingGuide")) return "mixing";
  // Lock-screen controls work only in this mode.
  return sounds.length > 0 ? "exclusive" : "idle";
}

/** Yielding would hand the lock screen to another app, so what may be resumed from there doesn't. */
function shouldYield(): boolean {
  return [...holders].every(
    ({ use, activity }) => activity === "paused" && use !== "lockedGuide",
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

/** The mode is set only for a change, since each call turns Android's speakerphone on. */
async function settle(): Promise<void> {
  yielded &&= shouldYield();
  if (mustChange()) changing ??= makeChanges();
  await changing;
}

/** A locked guide comes before a sound. Neither has it until it has played. */
function assignLockScreen(): void {
  const next = [...holding("sound"), ...holding("lockedGuide")]
    .filter(({ activity }) => activity !== "new")
    .pop();
  if (next === onLockScreen) return;
  onLockScreen?.controls?.hide(next !== undefined);
  next?.controls?.show();
  onLockScreen = next;
}

function change(holder: Holder, apply: () => void): Promise<void> {
  const hadVoice = isHeld("voice", "recording");
  apply();
  if (hadVoice !== isHeld("voice", "recording")) {
    const ending = holder.activity === "interrupted" ? "interrupted" : "ended";
    for (const listener of voiceListeners)
      listener(hadVoice ? ending : "began");
  }
  assignLockScreen();
  // Whoever needs the mode asks again through `settled`, and learns of a refusal there.
  return settle().catch(() => undefined);
}

export function holdAudio(
  use: AudioUse,
  controls?: LockScreenControls,
): AudioHold {
  const holder: Holder = { use, activity: "new", controls };
  void change(holder, () => holders.add(holder));
  return {
    set(activity) {
      if (activity !== holder.activity)
        void change(holder, () => (holder.activity = activity));
    },
    hasLockScreen: () => onLockScreen === holder,
    isSettled,
    settled: settle,
    release: () => change(holder, () => holders.delete(holder)),
  };
}

/** Tells when the recording or playing of voice notes begins and ends. Returns the way to stop. */
export function listenForVoice(
  listener: (event: VoiceEvent) => void,
): () => void {
  voiceListeners.add(listener);
  return () => voiceListeners.delete(listener);
}
