import { fadeAt, type SleepTimer } from "@/src/lib/sounds/sleepTimer";

/** The sleep timer's one owner. A timer ends only by running out or by the member's choice, whatever the player does. */
export class SleepCountdown {
  private timer: SleepTimer | null = null;
  private alarm?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly onChange: (timer: SleepTimer | null) => void,
    private readonly onRunOut: () => void,
  ) {}

  get isSet(): boolean {
    return this.timer !== null;
  }

  /** The share of the volume that is left. */
  get fade(): number {
    return fadeAt(this.timer, Date.now());
  }

  set(minutes: number | null): void {
    this.timer =
      minutes === null
        ? null
        : { minutes, endsAt: Date.now() + minutes * 60_000 };
    this.arm();
    this.onChange(this.timer);
  }

  /** Call at each of the player's statuses and before playing, since a locked or sleeping phone holds the alarm up. */
  check(): void {
    if (this.fade > 0) return;
    this.onRunOut();
    this.set(null);
  }

  private arm(): void {
    clearTimeout(this.alarm);
    if (!this.timer) return;
    this.alarm = setTimeout(() => {
      this.check();
      this.arm();
    }, this.timer.endsAt - Date.now());
  }
}
