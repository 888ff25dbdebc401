/** Lets writes through until it is shut. A write that comes later is dropped, since its account is gone. */
export class WriteGate {
  private isShut = false;
  private readonly underWay = new Set<Promise<void>>();

  async pass(write: () => Promise<void>): Promise<void> {
    if (this.isShut) return;
    const written = write();
    this.underWay.add(written);
    await written.finally(() => this.underWay.delete(written));
  }

  /** Resolves once no write is left that could land afterwards. */
  async shut(): Promise<void> {
    this.isShut = true;
    await Promise.allSettled([...this.underWay]);
  }
}
