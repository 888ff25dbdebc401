import { localDateOf } from "../calendar";
import { LIMITS } from "../limits";
import type { Session } from "../schemas/records";

export type SoundSession = Omit<Session, "userId">;

export interface SessionSink {
  newId(): string;
  /** False while the time belongs to a breathing session. */
  counts(): boolean;
  checkpoint(session: SoundSession): void;
  save(session: SoundSession): void;
}

/** A sounding player reports more often than this, so a longer gap means that the device slept. */
const LONGEST_GAP_MS = 5000;
const CHECKPOINT_MS = 15_000;
/** Listening that resumes after this long is a new session, on its own day. */
export const LONGEST_PAUSE_MS = 10 * 60_000;

/** Turns a player's reports on one track into Sessions that hold the time really played. */
export class ListeningLog {
  private open: { id: string; start: Date; ms: number } | null = null;
  private sounding = false;
  private heardAt = 0;

  constructor(
    private readonly soundId: string,
    private readonly sink: SessionSink,
  ) {}

  report(sounding: boolean, now: number): void {
    const gap = now - this.heardAt;
    if (sounding && gap > LONGEST_PAUSE_MS) this.close(false);
    if (this.sounding && gap > 0 && gap <= LONGEST_GAP_MS) this.add(gap);
    if (sounding)
      this.open ??= { id: this.sink.newId(), start: new Date(now), ms: 0 };
    if (sounding || this.sounding) this.heardAt = now;
    this.sounding = sounding;
  }

  /** Saves the session so far. Listening on adds to the same one. */
  save(): void {
    this.hand("save", false);
  }

  close(completed: boolean): void {
    this.hand("save", completed);
    this.open = null;
  }

  private add(ms: number): void {
    if (!this.open || !this.sink.counts()) return;
    const due = (this.open.ms % CHECKPOINT_MS) + ms >= CHECKPOINT_MS;
    this.open.ms += ms;
    if (due) this.hand("checkpoint", false);
  }

  private hand(to: "save" | "checkpoint", completed: boolean): void {
    const seconds = Math.round((this.open?.ms ?? 0) / 1000);
    if (!this.open || seconds === 0) return;
    this.sink[to]({
      id: this.open.id,
      kind: "sound",
      soundId: this.soundId,
      ritualId: null,
      startedAt: this.open.start.toISOString(),
      localDate: localDateOf(this.open.start),
      durationS: Math.min(seconds, LIMITS.sessionSeconds),
      completed,
      healthSynced: false,
    });
  }
}
