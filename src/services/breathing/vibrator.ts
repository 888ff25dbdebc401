export interface Vibrator {
  vibrate(pattern: number[]): void;
  cancel(): void;
}

/** Only Android's motor takes a whole pattern, and plays it with the screen off. */
export const vibrator: Vibrator | null = null;
