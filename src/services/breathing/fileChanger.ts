import type { Plan } from "@/src/lib/breathing/plan";
import {
  changeover,
  skippingHold,
  type Changeover,
  type Score,
} from "@/src/lib/breathing/score";
import type { ToneCues } from "@/src/lib/breathing/settings";

import { FADE_MS, type Fader } from "./fader";
import { writeToneFile, type ToneFile } from "./toneFile";

/** Where the session is, and where its present stretch of breathing begins. */
export interface SessionPosition {
  readonly plan: Plan;
  readonly positionMs: number;
  readonly fromMs: number;
}

export interface WrittenScore {
  score: Score;
  file: ToneFile;
}

interface FileChangerOwner {
  /** The new file is written and the old one is silent. */
  load(written: WrittenScore): void;
  /** The old file is silent, and is to go on as this score until one with `cues` has been written. */
  skip(score: Score, cues: ToneCues): void;
  failed(): void;
}

interface Pending extends Changeover {
  old: "sounding" | "fading" | "left";
  /** Set once there is something to change over to. */
  finish?(): void;
  cancel?(): void;
}

/** Writes the next tone file, and silences the one that is playing when its time comes. */
export class FileChanger {
  private pending: Pending | null = null;

  constructor(
    private readonly session: SessionPosition,
    private readonly fader: Fader,
    private readonly owner: FileChangerOwner,
  ) {}

  /** Whether the file that is playing has had its last cue. */
  get hasLeft(): boolean {
    return this.pending !== null && this.pending.old !== "sounding";
  }

  /** When nothing is sounding. */
  open(score: Score): void {
    const { fromMs } = score;
    this.write(score, this.begin({ fromMs, leaveMs: fromMs, old: "left" }));
  }

  /** From the score that is playing to the session's present plan, at a boundary. */
  change(playing: Score, cues: ToneCues): void {
    const { plan, positionMs } = this.session;
    const due = changeover(playing, plan, positionMs);
    // A changeover that has begun keeps its boundary.
    const begun = this.hasLeft ? this.pending : null;
    const fromMs = Math.min(due.fromMs, begun?.fromMs ?? Infinity);
    const pending = this.begin({
      ...due,
      fromMs,
      old: begun?.old ?? "sounding",
    });
    const skipping =
      fromMs === due.fromMs && skippingHold(playing, plan, positionMs);
    if (skipping) pending.finish = () => this.owner.skip(skipping, cues);
    else this.write({ plan, cues, fromMs, countsIn: false }, pending);
    this.advance();
  }

  /** Call as the session moves on. The old file is silenced and not paused, so that it keeps time until the new one is there. */
  advance(): void {
    const { pending } = this;
    const { positionMs } = this.session;
    if (pending?.old === "left" && pending.finish) {
      this.pending = null;
      pending.finish();
    } else if (pending?.old === "sounding" && positionMs >= pending.leaveMs) {
      pending.old = "fading";
      // So near the boundary the old file is almost silent, and a fade would run into its next cue.
      const isLate = pending.fromMs - positionMs < 2 * FADE_MS;
      this.fader.fadeTo(false, () => {
        if (this.pending) this.pending.old = "left";
        this.advance();
      });
      if (isLate) this.fader.finish();
    }
  }

  cancel(): void {
    this.pending?.cancel?.();
    this.pending = null;
  }

  private begin(pending: Pending): Pending {
    this.cancel();
    return (this.pending = pending);
  }

  private write(score: Score, pending: Pending): void {
    const writing = new AbortController();
    pending.cancel = () => writing.abort();
    writeToneFile(score, writing.signal).then(
      (file) => {
        if (writing.signal.aborted) return file.remove();
        pending.cancel = () => file.remove();
        pending.finish = () => this.owner.load({ score, file });
        this.advance();
      },
      () => writing.signal.aborted || this.owner.failed(),
    );
  }
}
