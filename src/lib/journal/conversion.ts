/** Runs one attempt to convert a recording at a time. */
export class Conversion {
  private running: Promise<void> | null = null;
  private asked = false;

  constructor(
    private readonly attempt: () => Promise<void>,
    private readonly onRunning: (running: boolean) => void,
  ) {}

  /** An attempt under way may be bound to fail, as when it began offline, so a call during it earns another. */
  run(): Promise<void> {
    this.asked = true;
    return (this.running ??= this.attemptWhileAsked());
  }

  /** Resolves once no attempt is under way. */
  async ended(): Promise<void> {
    await this.running;
  }

  private async attemptWhileAsked(): Promise<void> {
    this.onRunning(true);
    while (this.asked) {
      this.asked = false;
      // The recording stays in its draft, and waits for the next call.
      await this.attempt().catch(() => undefined);
    }
    this.running = null;
    this.onRunning(false);
  }
}
